import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const APPLICATION_ID = 'app.fluidlab';
const BACKGROUND_COLOR = '#0E1524';

/** A development build loads its JavaScript from Metro, and is the only build with network access. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Fluid Lab',
  slug: 'fluid-lab',
  description,
  version,
  icon: './assets/icon.png',
  scheme: 'fluidlab',
  // The screen must not turn while the user tilts the water.
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad ignores the orientation lock of an app that allows Split View.
    requireFullScreen: true,
    // `orientation` also allows upside down, where Tilt would pull the water upward.
    infoPlist: { 'UISupportedInterfaceOrientations~ipad': ['UIInterfaceOrientationPortrait'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    // Without this permission, Android 12 and later deliver about 5 motion samples per second. It shows no prompt.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      ...(isDevelopmentBuild ? [] : ['INTERNET', 'SYSTEM_ALERT_WINDOW']),
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR }],
    // A right-to-left layout swaps `left` and `right`, which would mirror the probe markers over the water.
    ['expo-localization', { supportsRTL: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-sensors', { motionPermission: 'Fluid Lab uses motion to tilt the water when you tilt your phone.' }],
  ],
};

export default config;
