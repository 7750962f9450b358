import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rackless-export-'));

before(() => {
  // Hermes's bytecode compiler has no Linux build for Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
});

after(() => rmSync(outputDirectory, { recursive: true }));

/** Returns the bundled files, relative to the project root. */
function listBundledFiles(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8'));
  return sources.map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains the native map`, () => {
    assert.ok(listBundledFiles(platform).includes('components/map/NativeMapView.tsx'));
  });

  test(`the ${platform} bundle contains no dev, test, server or browser map code`, () => {
    const forbiddenPattern = /^(dev|test|server)\/|__tests__|node_modules\/(maplibre-gl|react-native-web)\//;

    assert.deepEqual(
      listBundledFiles(platform).filter((file) => forbiddenPattern.test(file)),
      [],
    );
  });
}
