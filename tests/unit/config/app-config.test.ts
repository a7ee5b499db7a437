import { beforeAll, describe, expect, it } from 'vitest';
import { listLibraryPermissions, listRequestedPermissions } from './android-permissions';
import { resolveConfig, type ResolvedConfig } from './resolved-config';

let release: ResolvedConfig;

beforeAll(() => {
  release = resolveConfig('production');
});

describe('Android release build', () => {
  it.each([
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
  ])('blocks %s', (name) => {
    expect(release.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  });

  it('requests no permission, although its libraries declare some', () => {
    expect(listLibraryPermissions()).not.toEqual([]);
    expect(listRequestedPermissions(release)).toEqual([]);
  });

  it('disables cloud backup', () => {
    expect(release.manifest.application?.[0].$['android:allowBackup']).toBe('false');
  });

  it('disables right-to-left layout', () => {
    const resource = release.androidStrings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
    expect(resource?._).toBe('false');
  });
});

describe('iOS release build', () => {
  it('has a usage description for the photo library only', () => {
    const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  it('sets both file-sharing keys', () => {
    expect(release.infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it('declares no tracking or data collection', () => {
    expect(release.expo.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('has the same build number as Android', () => {
    expect(Number(release.infoPlist.CFBundleVersion)).toBe(release.expo.android?.versionCode);
  });
});

describe('other build profiles', () => {
  it('requests no permission in a preview build', () => {
    expect(listRequestedPermissions(resolveConfig('preview'))).toEqual([]);
  });

  it('requests only INTERNET in a development build, to reach Metro', () => {
    expect(listRequestedPermissions(resolveConfig('development'))).toEqual(['android.permission.INTERNET']);
  });
});
