import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import easConfig from '../../../eas.json';

export interface ResolvedConfig {
  expo: ExpoConfig;
  manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];
  androidStrings: AndroidConfig.Resources.ResourceItemXML[];
  infoPlist: InfoPlist;
}

/** Applies all config plugins with the environment variables of the EAS build profile `profileName`. */
export function resolveConfig(profileName: keyof typeof easConfig.build): ResolvedConfig {
  const profile = easConfig.build[profileName];
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: undefined,
        ...('env' in profile && profile.env),
      },
    },
  );
  const expo = JSON.parse(output);
  const { android, ios } = expo._internal.modResults;
  return {
    expo,
    manifest: android.manifest.manifest,
    androidStrings: android.strings.resources.string,
    infoPlist: ios.infoPlist,
  };
}
