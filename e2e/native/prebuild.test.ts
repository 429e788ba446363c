import { existsSync, readFileSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { packagePath } from '../../server/config/paths';
import { NativeProject, settingsOf } from './nativeProject';

const settings = { SERVER_URL: 'https://city.example', GOOGLE_MAPS_API_KEY: 'the-key', BUILD_NUMBER: '41' };
const { version, dependencies } = JSON.parse(readFileSync(packagePath('client/package.json'), 'utf8'));

const ios = 'ios/RecyclingRewards';
const android = 'android/app/src/main';

function plistTexts(project) {
  const pairs = project.read(`${ios}/Info.plist`).matchAll(/<key>(\w+)<\/key>\s*<string>(.*?)<\/string>/g);
  return Object.fromEntries([...pairs].map(([, key, text]) => [key, text]));
}

/** As Gradle merges them: the app's own and its packages', less those that the app removes. */
function androidPermissions(project) {
  const packages = Object.keys(dependencies)
    .map((name) => packagePath(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const asked = [project.read(`${android}/AndroidManifest.xml`), ...packages].join().match(/<uses-permission[^>]*>/g);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?(.*?)"/.exec(tag)[1];
  const removed = asked.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(asked.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

const checks = Object.entries({
  'iOS has its scenes'(project) {
    expect(plistTexts(project).UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
    expect(project.read(`${ios}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  },
  'iOS has these usage texts, and no other'(project) {
    expect(Object.entries(plistTexts(project)).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSLocationWhenInUseUsageDescription', expect.stringContaining('nearest bin')],
      ['NSMotionUsageDescription', expect.stringContaining('never asks')],
    ]);
  },
  "the name and the usage texts are in the phone's language"(project) {
    expect(project.read(`${ios}/Supporting/sr-Cyrl.lproj/InfoPlist.strings`)).toContain('Ваша локација');
    expect(project.read(`${android}/res/values-b+bs/strings.xml`)).toContain('Reciklaža');
  },
  'Android has these permissions, and no other'(project) {
    expect(androidPermissions(project)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  },
  'Android backs nothing up'(project) {
    expect(project.read(`${android}/AndroidManifest.xml`)).toContain('android:allowBackup="false"');
  },
  "Android's transfer to a new phone takes neither the cache nor the tokens"(project) {
    expect(project.read(`${android}/AndroidManifest.xml`)).toContain(
      'dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    );
    const rules = readFileSync(
      packagePath('node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml'),
      'utf8',
    );
    const [transfer] = /<device-transfer>.*/s.exec(rules);
    expect(transfer.match(/(?<=<include domain=")\w+/g)).toEqual(['sharedpref']);
    expect(transfer).toContain('<exclude domain="sharedpref" path="SecureStore"/>');
  },
  'both start on the logo'(project) {
    expect(project.read(`${ios}/Images.xcassets/SplashScreenLogo.imageset/Contents.json`)).toContain('image@3x.png');
    expect(project.read(`${android}/res/values/styles.xml`)).toContain('windowSplashScreenAnimatedIcon');
    expect(project.read(`${android}/res/values/colors.xml`)).toContain('"splashscreen_background">#15803D');
  },
  "the app gets the server's address"(project) {
    expect(JSON.parse(project.read('android/app.config')).extra?.serverUrl).toBe(settings.SERVER_URL);
  },
  'the map key is in the manifest, and the app knows it'(project) {
    expect(project.read(`${android}/AndroidManifest.xml`)).toContain('geo.API_KEY" android:value="the-key"');
    expect(JSON.parse(project.read('android/app.config')).extra?.hasMapsKey).toBe(true);
  },
  'both have the version and the build number'(project) {
    expect(plistTexts(project)).toMatchObject({ CFBundleShortVersionString: version, CFBundleVersion: '41' });
    expect(project.read('android/app/build.gradle')).toContain(`versionCode 41\n        versionName "${version}"`);
  },
  "Android's release is signed with the upload key"(project) {
    expect(
      project
        .read('android/app/build.gradle')
        .match(/(?<=signingConfig )\S+/g)
        .at(-1),
    ).toBe('signingConfigs.upload');
  },
});

function generated(files) {
  const project = new NativeProject({ '.env': settingsOf(settings), ...files });
  beforeAll(() => project.generate(), 300_000);
  afterAll(() => project.remove());
  return project;
}

describe('the native projects', () => {
  const project = generated({});

  test.each(checks)('%s', (_name, check) => check(project));

  test.each(['ios', 'android'])("%s links the app's native modules, and not Sentry's", async (platform) => {
    const linked = await project.linkedModules(platform);
    expect(linked).toContain('react-native-svg');
    expect(linked).not.toContain('@sentry/react-native');
  });

  test.each([
    ['ios', { SERVER_URL: '' }, /needs the server's https/],
    ['android', { SERVER_URL: 'http://city.example' }, /needs the server's https/],
    ['android', { GOOGLE_MAPS_API_KEY: 'a-later-key' }, /newer than the native projects/],
  ])('a release for %s is refused with %j', async (platform, change, message) => {
    project.write({ '.env': settingsOf({ ...settings, ...change }) });
    await expect(project.bundleRelease(platform)).rejects.toThrow(message);
  });
});

describe('with the settings taken out', () => {
  const bare = {
    name: 'Recycling Rewards',
    slug: 'bare',
    ios: { bundleIdentifier: 'a.b' },
    android: { package: 'a.b' },
  };
  const project = generated({ 'app.config.ts': `export default ${JSON.stringify(bare)};` });

  test.each(checks)('it is not so that %s', (_name, check) => {
    expect(() => check(project)).toThrow(expect.objectContaining({ name: 'AssertionError' }));
  });
});
