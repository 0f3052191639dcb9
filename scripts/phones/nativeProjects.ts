import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expo } from '../build/expo';
import { filesBelow } from '../build/files';

const require = createRequire(resolve('mobile/package.json'));
const plist: typeof import('@expo/plist').default = require('@expo/plist').default;

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSLocationWhenInUseUsageDescription'];

const HOST = 'library.example.org';
const APP_ID = 'org.example.checked';
const MAPS_KEY = 'not-a-real-key';
/** Every setting is given, so that neither the caller's environment nor a region's own defaults change the result. */
const DEVELOPMENT = { APP_NAME: 'Checked', APP_ID, SERVER_URL: '', GOOGLE_MAPS_KEY: '', RELEASE: '' };
const RELEASE = { ...DEVELOPMENT, SERVER_URL: `https://${HOST}`, GOOGLE_MAPS_KEY: MAPS_KEY, RELEASE: '1' };

const text = (...path: string[]): Promise<string> => readFile(join(...path), 'utf8');

async function copyOfApp(folder: string, withFirebase: boolean): Promise<string> {
  for (const name of ['app.config.ts', 'package.json', 'react-native.config.js', 'assets', 'plugins'])
    await cp(join('mobile', name), join(folder, name), { recursive: true });
  if (existsSync('mobile/node_modules'))
    await symlink(resolve('mobile/node_modules'), join(folder, 'node_modules'), 'junction');
  if (withFirebase) {
    await writeFile(join(folder, 'google-services.json'), '{}');
    await writeFile(join(folder, 'GoogleService-Info.plist'), plist.build({ BUNDLE_ID: APP_ID }));
  }
  return folder;
}

async function linkedPackages(app: string, platform: string): Promise<string[]> {
  const command = [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json', '--platform', platform];
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: app });
  return Object.keys(JSON.parse(stdout).dependencies);
}

/** The app's manifest merged with those in its packages, as Gradle will merge them. */
async function androidPermissions(manifest: string): Promise<string[]> {
  const packages = Object.keys(require('./package.json').dependencies);
  const candidates = packages.flatMap((name) =>
    ['.', 'mobile'].map((root) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml')),
  );
  const manifests = [manifest, ...(await Promise.all(candidates.filter(existsSync).map((path) => text(path))))];
  const tags = manifests.flatMap((xml) => xml.match(/<uses-permission[^>]*>/g) ?? []);
  const nameIn = (tag: string): string => /android:name="(?:android\.permission\.)?([^"]*)"/.exec(tag)![1]!;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

async function checkAndroid(app: string, isRelease: boolean): Promise<void> {
  const manifest = await text(app, 'android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(await androidPermissions(manifest), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  const rules = join(dirname(require.resolve('expo-secure-store/package.json')), 'android/src/main/res/xml');
  for (const file of await filesBelow(rules))
    assert.deepEqual(
      [...new Set((await text(file)).match(/<include domain="\w+"/g))],
      ['<include domain="sharedpref"'],
    );
  assert.match(manifest, /android:foregroundServiceType="mediaPlayback"/);
  assert.match(manifest, /"firebase_messaging_auto_init_enabled" android:value="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.equal(manifest.includes(MAPS_KEY), isRelease, 'The Maps key');
  assert.equal(manifest.includes(`android:host="${HOST}"`), isRelease, 'App links');
  assert.equal((await text(app, 'android/app/build.gradle')).includes('crashlytics'), isRelease, 'Crashlytics');
}

async function checkIos(app: string, isRelease: boolean): Promise<void> {
  const project = join(app, 'ios/Checked');
  const info = plist.parse(await text(project, 'Info.plist'));
  const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions.sort(), IOS_PERMISSIONS);
  assert.deepEqual([...info.UIBackgroundModes].sort(), ['audio', 'fetch', 'processing']);
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
  );
  assert.ok(!info.UIFileSharingEnabled && !info.LSSupportsOpeningDocumentsInPlace, 'Books would show in Files.');
  assert.deepEqual(
    { ...plist.parse(await text(project, 'Checked.entitlements')) },
    isRelease ? { 'com.apple.developer.associated-domains': [`webcredentials:${HOST}`, `applinks:${HOST}`] } : {},
  );
  const delegate = await text(project, 'AppDelegate.swift');
  assert.match(delegate, /"shelf"[^]*isExcludedFromBackup = true/);
  assert.equal(delegate.includes('FirebaseApp.configure()'), isRelease, 'Firebase');
}

/** Generates both native projects twice: for development with no keys, and for release with Firebase and Maps. */
export async function checkNativeProjects(scratch: string): Promise<void> {
  for (const [name, env] of Object.entries({ development: DEVELOPMENT, release: RELEASE })) {
    const isRelease = env === RELEASE;
    const app = await copyOfApp(join(scratch, name), isRelease);
    await expo(['prebuild', '--no-install'], { cwd: app, env });
    await checkAndroid(app, isRelease);
    await checkIos(app, isRelease);
    for (const platform of ['ios', 'android']) {
      const linked = await linkedPackages(app, platform);
      assert.ok(linked.includes('react-native-zip-archive'), `Nothing is linked for ${platform}.`);
      assert.equal(linked.includes('@react-native-firebase/crashlytics'), isRelease, `Firebase on ${platform}`);
    }
    console.log(`${name}: permissions, backups, background modes and keys are as intended on both platforms.`);
  }
  const overHttp = { ...RELEASE, SERVER_URL: `http://${HOST}` };
  await assert.rejects(expo(['config'], { cwd: join(scratch, 'release'), env: overHttp }), /starts with https/);
}
