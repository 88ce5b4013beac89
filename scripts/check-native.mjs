// Checks all that can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { runExpo } from './lib/expo.mjs';
import { root } from './lib/steps.mjs';

// A copy, so that a developer's own app/ios and app/android stay as they are.
const scratch = join(root, '.cache/native');
const read = path => readFileSync(join(scratch, 'app', path), 'utf8');

function generateProjects() {
  const inApp = ['package.json', 'app.config.js', 'assets', 'plugins'].map(name => `app/${name}`);
  for (const path of ['package.json', ...inApp]) {
    cpSync(join(root, path), join(scratch, path), { recursive: true });
  }
  runExpo(['prebuild', '--no-install'], {
    cwd: join(scratch, 'app'),
    env: { EXPO_NO_GIT_STATUS: '1' },
  });
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(granted.sort(), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  assert.match(manifest, /usesCleartextTraffic="false"/);
  assert.match(manifest, /allowBackup="false"/);
  assert.match(manifest, /android:scheme="cliniccrm"/);
  assert.match(read('android/gradle.properties'), /useSQLCipher=true/);
}

function checkIos() {
  const info = read('ios/ClinicCRM/Info.plist');
  // The development launcher's own, which it strips from release builds.
  assert.deepEqual(info.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.match(info, /<string>cliniccrm<\/string>/);
  assert.match(read('ios/Podfile.properties.json'), /useSQLCipher": "true"/);
}

function checkIosBackup() {
  assert.match(
    read('ios/ClinicCRM/AppDelegate.swift'),
    /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*startReactNative/
  );
  // The plugin names the folder, so an upgrade that moves the database must not pass unnoticed.
  const sqlite = dirname(createRequire(import.meta.url).resolve('expo-sqlite/package.json'));
  assert.match(
    readFileSync(join(sqlite, 'ios/SQLiteModule.swift'), 'utf8'),
    /documentDirectory\?\.appendingPathComponent\("SQLite"\)/
  );
}

function exportBundles() {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, ...bytecode, '--output-dir', join(scratch, 'bundles')]);
}

rmSync(scratch, { recursive: true, force: true });
generateProjects();
checkAndroid();
checkIos();
checkIosBackup();
exportBundles();
