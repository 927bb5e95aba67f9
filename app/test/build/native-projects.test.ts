// Expo writes the native projects from its own template, with no SDK. Nothing here compiles them.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { filesUnder } from '../../../scripts/builds';
import { root } from '../../../scripts/commands';

const modules = join(root, 'node_modules');
const project = mkdtempSync(join(tmpdir(), 'mens-social-native-'));

const expo = (...args) =>
  execFileSync(process.execPath, [join(modules, 'expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });

const generated = (folder, name) =>
  readFileSync(
    filesUnder(join(project, folder)).find((file) => file.endsWith(name)),
    'utf8',
  );
const matches = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, found]) => found))].sort();
const plist = (name) => generated('ios', name).replace(/>\s+</g, '><');

beforeAll(() => {
  for (const part of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(root, 'app', part), join(project, part), { recursive: true });
  symlinkSync(modules, join(project, 'node_modules'));
  expo('prebuild', '--no-install', '--template', join(modules, 'expo/template.tgz'));
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('iOS starts in a scene, answers to our scheme, and may work in the background', () => {
  const info = plist('Info.plist');
  expect(info).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>');
  expect(generated('ios', 'AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(info).toContain('<key>CFBundleURLSchemes</key><array><string>menssocial</string>');
  expect(info).toContain('<key>UIBackgroundModes</key><array><string>processing</string></array>');
});

test('iOS can ask only for what the app uses, in our own words', () => {
  const info = plist('Info.plist');
  expect(matches(info, /NS(\w+)UsageDescription/g)).toEqual(['Camera', 'FaceID', 'PhotoLibrary', 'PhotoLibraryAdd']);
  expect(info).not.toContain('Allow $(PRODUCT_NAME)');
  expect(plist('.entitlements')).not.toContain('aps-environment');
});

test('an iOS store build writes a source map, which keeps the debugging tables out of the bundle', () => {
  const configurations = generated('ios', 'project.pbxproj').split('isa = XCBuildConfiguration;').slice(1);
  const mapped = configurations.filter((text) => text.includes('SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map"'));
  expect(mapped.map((text) => /\bname = (\w+)/.exec(text)[1])).toEqual(['Release', 'Release']);
});

test('the privacy manifest declares no tracking, the libraries’ reasons, and the data that the manual lists', () => {
  const manifest = plist('PrivacyInfo.xcprivacy');
  expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(matches(manifest, /APICategory(\w+)/g)).toEqual([
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
  const manual = readFileSync(join(root, 'docs/phones.md'), 'utf8').replaceAll(' ', '');
  const collected = matches(manifest, /<key>NSPrivacyCollectedDataType<\/key><string>NSPrivacyCollectedDataType(\w+)/g);
  expect(collected).toContain('EmailAddress');
  expect(collected.filter((type) => !manual.includes(`|${type}|`))).toEqual([]);
});

test('Android gets the camera, biometrics and exact alarms, and is kept from the photo library and microphone', () => {
  const manifest = generated('android/app/src/main', 'AndroidManifest.xml');
  const removed = matches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*tools:node="remove"/g);
  const asked = matches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"/g).filter(
    (name) => !removed.includes(name),
  );
  expect(asked).toEqual(['CAMERA', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  expect(removed).toEqual(expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO']));
});

test('Android answers to our scheme, backs nothing up, and has room for a full notebook', () => {
  const manifest = generated('android/app/src/main', 'AndroidManifest.xml');
  expect(manifest).toContain('<data android:scheme="menssocial"/>');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(generated('android', 'gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});
