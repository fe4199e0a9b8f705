import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PROJECT_DIRECTORY, RELEASE_ENVIRONMENT } from './releaseEnvironment';

const outputDirectory = mkdtempSync(join(tmpdir(), 'fairmile-bundles-'));

function listBundledSources(platform) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources,
    );
}

before(() => {
  // `hasCompiler` is false on Linux on Arm, for which the Hermes compiler has no build.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const flags = [
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync(
    'npx',
    ['expo', 'export', '-p', 'ios', '-p', 'android', ...flags],
    { cwd: PROJECT_DIRECTORY, env: RELEASE_ENVIRONMENT },
  );
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    it('includes NativeMap.tsx', () => {
      assert.ok(
        listBundledSources(platform).includes(
          '/src/platform/native/map/NativeMap.tsx',
        ),
      );
    });

    it('includes no module from dev/', () => {
      assert.deepEqual(
        listBundledSources(platform).filter((source) =>
          source.startsWith('/dev/'),
        ),
        [],
      );
    });
  });
}
