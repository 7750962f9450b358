import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

// `expo prebuild` rewrites package.json, so it runs on a copy of the project's configuration.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'rackless-prebuild-'));

const resolvePath = (file: string) => path.join(projectDirectory, file);
const readText = (file: string) => readFileSync(resolvePath(file), 'utf8');
const readInfoPlist = () => readText('ios/Rackless/Info.plist');
const readManifest = () => readText('android/app/src/main/AndroidManifest.xml');

before(() => {
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(entry, resolvePath(entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('both apps are named Rackless', () => {
  assert.match(readInfoPlist(), /CFBundleDisplayName<\/key>\s*<string>Rackless</);
  assert.match(readText('android/app/src/main/res/values/strings.xml'), /"app_name">Rackless</);
});

test('both apps have an icon', () => {
  assert.ok(existsSync(resolvePath('ios/Rackless/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')));
  assert.match(readText('android/app/src/main/res/values/colors.xml'), /"iconBackground">#AD5A33</i);
});

test('both apps open the rackless scheme', () => {
  assert.match(readInfoPlist(), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>rackless</);
  assert.match(readManifest(), /android:scheme="rackless"/);
});

test('iOS says what it uses the location for', () => {
  assert.match(readInfoPlist(), /NSLocationWhenInUseUsageDescription<\/key>\s*<string>[^<]*campgrounds around you/);
});

test('iOS asks only for the permissions that the app uses', () => {
  assert.deepEqual(
    readInfoPlist()
      .match(/NS\w+UsageDescription/g)
      .sort(),
    [
      // Development builds find Metro with this one. expo-dev-client's build phase strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
});

test('Android asks only for the permissions that the app uses', () => {
  const permissions = readManifest()
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android\.permission\.(\w+)/.exec(element)[1]);

  assert.deepEqual(permissions.sort(), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
});

test('Android has room for a premium catalog in AsyncStorage', () => {
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
});
