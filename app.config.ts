import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BACKGROUND_COLOR = '#131619';
const APP_ID = 'app.pixelbeadpatternmaker';
/** Both stores reject an upload unless this is higher than in the previous one. */
const BUILD_NUMBER = 1;

const UNUSED_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_NETWORK_STATE',
  'VIBRATE',
];

// A debug build needs INTERNET to load its bundle from Metro.
const isDebugBuild = process.env.APP_VARIANT === 'debug';
const blockedPermissions = isDebugBuild ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, 'INTERNET'];

/** Apple's required-reason codes for the APIs that React Native and the Expo modules call. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Pixel Bead Pattern Maker',
  slug: 'pixel-bead-pattern-maker',
  scheme: 'pixelbeads',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: 'Pixel Beads' },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0E5F5B',
    },
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    // A right-to-left layout would mirror the crop frame's position, but not the Skia canvas or touch coordinates.
    ['expo-localization', { supportsRTL: false }],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-image-picker',
      {
        photosPermission: 'The picture that you choose becomes a pattern. It never leaves this device.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
