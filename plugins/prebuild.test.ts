import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FILE_EXTENSION, FILE_MIME_TYPE } from '../src/lib/sessionFile/format';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'termwise-prebuild-'));

const readProjectFile = (file: string) => readFileSync(path.join(projectDirectory, file), 'utf8');

function listGrantedPermissions(manifestFile: string) {
  const elements = readProjectFile(manifestFile).match(/<uses-permission [^>]*>/g) ?? [];
  return elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android\.permission\.(\w+)/.exec(element)?.[1]);
}

// Prebuild only writes template files, so it needs neither platform's SDK.
beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('grants a release build no permission but VIBRATE', () => {
    expect(listGrantedPermissions(MAIN_MANIFEST)).toEqual(['VIBRATE']);
  });

  it('removes the INTERNET permission that libraries declare', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain('permission.INTERNET" tools:node="remove"');
  });

  it.each(['debug', 'debugOptimized'])('grants a %s build INTERNET', (sourceSet) => {
    const manifestFile = `android/app/src/${sourceSet}/AndroidManifest.xml`;
    expect(listGrantedPermissions(manifestFile)).toContain('INTERNET');
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:name="android.webkit.WebView.MetricsOptOut" android:value="true"',
    'android:name="android.webkit.WebView.EnableSafeBrowsing" android:value="false"',
  ])('sets %s', (attributes) => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain(attributes);
  });

  it.each([FILE_MIME_TYPE, 'application/octet-stream'])('opens content of type %s', (mimeType) => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain(
      `<data android:scheme="content" android:mimeType="${mimeType}"/>`,
    );
  });

  it('drops a replayed launch URL before React Native starts', () => {
    expect(readProjectFile('android/app/src/main/java/app/termwise/MainActivity.kt')).toMatch(
      /fun onCreate\(.*intent\.data = null.*super\.onCreate\(/s,
    );
  });

  it('excludes the files directory from device transfer', () => {
    expect(readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>.*<exclude domain="file" path="\."\/>/s,
    );
  });
});

describe('iOS', () => {
  it('declares the scene life cycle, without which a build by Xcode 27 traps at launch', () => {
    expect(readProjectFile('ios/Termwise/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  it('excludes the database directory from backups before React Native starts', () => {
    expect(readProjectFile('ios/Termwise/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*reactNativeFactory = factory/s,
    );
  });

  it.each([
    '<key>LSSupportsOpeningDocumentsInPlace</key><false/>',
    '<key>LSItemContentTypes</key><array><string>app.termwise.session</string>',
    `<key>public.filename-extension</key><array><string>${FILE_EXTENSION}</string>`,
  ])('declares the session file with %s', (entry) => {
    expect(readProjectFile('ios/Termwise/Info.plist').replace(/\s/g, '')).toContain(entry);
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(readProjectFile('ios/Termwise/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});
