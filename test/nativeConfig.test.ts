import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme';

const ROOT_DIRECTORY = join(__dirname, '..');
const INFO_PLIST_PATH = 'ios/Enquadre/Info.plist';
const PORTUGUESE_STRINGS_PATH = 'ios/Enquadre/Supporting/pt-BR.lproj/InfoPlist.strings';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const projectDirectory = mkdtempSync(join(tmpdir(), 'enquadre-prebuild-'));

/** Removes the whitespace between XML tags. */
function readGeneratedFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('node_modules/.bin/expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each([
  ['records in the background', '<key>UIBackgroundModes</key><array><string>audio</string></array>'],
  ['explains the microphone', '<key>NSMicrophoneUsageDescription</key><string>Enquadre uses the microphone'],
  ['explains Face ID', '<key>NSFaceIDUsageDescription</key><string>Enquadre uses Face ID'],
  ['excludes AsyncStorage from backups', '<key>RCTAsyncStorageExcludeFromBackup</key><true/>'],
  ['refuses arbitrary HTTP loads', '<key>NSAllowsArbitraryLoads</key><false/>'],
])('the iOS project %s', (_, expectedEntry) => {
  expect(readGeneratedFile(INFO_PLIST_PATH)).toContain(expectedEntry);
});

it.each([
  ['microphone', /NSMicrophoneUsageDescription"? = "O Enquadre usa o microfone/],
  ['Face ID', /NSFaceIDUsageDescription"? = "O Enquadre usa o Face ID/],
])('the iOS project has the %s text in Portuguese', (_, expectedEntry) => {
  expect(readGeneratedFile(PORTUGUESE_STRINGS_PATH)).toMatch(expectedEntry);
});

it.each(['RECORD_AUDIO', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE', 'POST_NOTIFICATIONS'])(
  'the Android project requests %s',
  (permission) => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  },
);

it('the Android project declares the microphone foreground service', () => {
  expect(readGeneratedFile(MANIFEST_PATH)).toMatch(
    /<service [^>]*AudioRecordingService"[^>]*android:foregroundServiceType="microphone"/,
  );
});

it('the Android project raises the size limit of AsyncStorage', () => {
  expect(readGeneratedFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
});

it.each([
  ['values/styles.xml', '<item name="colorAccent">@color/colorAccent</item>'],
  ['values/colors.xml', `<color name="colorAccent">${LIGHT_PALETTE.accentText}</color>`],
  ['values-night/colors.xml', `<color name="colorAccent">${DARK_PALETTE.accentText}</color>`],
])("the Android project has the palette's accent color in %s", (path, expectedEntry) => {
  expect(readGeneratedFile(`android/app/src/main/res/${path}`)).toContain(expectedEntry);
});

it('the Android project allows no backup', () => {
  expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

it('the Android project allows no cleartext traffic', () => {
  expect(readGeneratedFile(MANIFEST_PATH)).not.toContain('android:usesCleartextTraffic="true"');
});
