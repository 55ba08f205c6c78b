import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync } from 'node:fs';
import easConfig from './eas.json';

/** The native projects as Expo's config plugins would generate them for an EAS build profile. */
function introspectConfig(profile) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: '', ...easConfig.build[profile].env };
  const config = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }));
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

/** Merges as Gradle does: the app's permissions and those of every library, without the ones marked for removal. */
function getMergedPermissions(manifest) {
  const libraryPermissions = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map((match) => match[1]),
  );
  const permissions = new Set(libraryPermissions);
  for (const { $: attributes } of manifest['uses-permission']) {
    permissions[attributes['tools:node'] === 'remove' ? 'delete' : 'add'](attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

describe('a release build', () => {
  let release;
  beforeAll(() => {
    release = introspectConfig('production');
  });

  test('has only the Android permissions for haptics and the motion sampling rate', () => {
    expect(getMergedPermissions(release.manifest)).toEqual(['HIGH_SAMPLING_RATE_SENSORS', 'VIBRATE']);
  });

  test('has motion as its only iOS usage description', () => {
    // A build phase of expo-dev-client deletes its own description, which it recognizes by this text, from a release.
    const usageKeys = Object.keys(release.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !release.infoPlist[key].includes('Expo Dev Launcher'),
    );
    expect(usageKeys).toEqual(['NSMotionUsageDescription']);
  });

  test('opens fluidlab:// links and is locked to portrait on both platforms', () => {
    const [activity] = release.manifest.application[0].activity;
    const linkData = activity['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(linkData.map(({ $ }) => $['android:scheme'])).toEqual(['fluidlab']);
    expect(activity.$['android:screenOrientation']).toBe('portrait');
    expect(release.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('fluidlab');
    const orientations = Object.entries(release.infoPlist).filter(([key]) => key.includes('InterfaceOrientations'));
    expect(orientations.join()).toContain('Portrait');
    expect(orientations.join()).not.toContain('Landscape');
    expect(release.infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('keeps a left-to-right layout in a right-to-left locale', () => {
    expect(release.manifest.application[0].$['android:supportsRtl']).toBe('false');
    expect(release.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('has identifiers, icons and a splash screen', () => {
    const { ios, android, icon, plugins } = release.config;
    expect([ios.bundleIdentifier, android.package]).toEqual(['app.fluidlab', 'app.fluidlab']);
    const [, splashScreen] = plugins.find(([name]) => name === 'expo-splash-screen');
    const images = [icon, android.adaptiveIcon.foregroundImage, splashScreen.image];
    expect(images.filter((file) => !existsSync(file))).toEqual([]);
  });
});

test('a development build can reach Metro', () => {
  expect(getMergedPermissions(introspectConfig('development').manifest)).toContain('INTERNET');
});
