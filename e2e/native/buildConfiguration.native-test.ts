import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { PROJECT_DIRECTORY } from './releaseEnvironment';

function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

const PATCHED_PACKAGES = ['expo-location', 'expo-speech'];

function getPatchName(packageName) {
  const { version } = JSON.parse(
    readProjectFile(`node_modules/${packageName}/package.json`),
  );
  return `${packageName}+${version}.patch`;
}

describe('patches/', () => {
  const patchNames = PATCHED_PACKAGES.map(getPatchName);

  it('is written for the installed versions', () => {
    assert.deepEqual(
      readdirSync(join(PROJECT_DIRECTORY, 'patches')),
      patchNames,
    );
  });

  it('is applied to the installed sources', () => {
    const fileDiffs = patchNames.flatMap((patchName) =>
      readProjectFile(`patches/${patchName}`)
        .split(/^\+\+\+ b\//m)
        .slice(1),
    );

    const missingLines = fileDiffs.flatMap((fileDiff) => {
      const [path, ...lines] = fileDiff.split('\n');
      const source = readProjectFile(path);
      return lines.filter(
        (line) => line.startsWith('+') && !source.includes(line.slice(1)),
      );
    });

    assert.equal(fileDiffs.length, 4);
    assert.deepEqual(missingLines, []);
  });

  it('is compiled, because autolinking builds the Gradle projects from source', () => {
    const { configuration, modules } = JSON.parse(
      execFileSync(
        'npx',
        [
          'expo-modules-autolinking',
          'resolve',
          '--platform',
          'android',
          '--json',
        ],
        {
          cwd: PROJECT_DIRECTORY,
          encoding: 'utf8',
        },
      ),
    );

    const projects = PATCHED_PACKAGES.flatMap(
      (name) =>
        modules.find(({ packageName }) => packageName === name).projects,
    );
    assert.deepEqual(
      configuration.buildFromSource,
      projects.map(({ name }) => name),
    );
  });
});

describe('eas.json', () => {
  const { build } = JSON.parse(readProjectFile('eas.json'));

  for (const name of ['development', 'preview', 'production']) {
    it(`pins an Xcode 26 image for the ${name} profile`, () => {
      assert.match(build[build[name].extends].ios.image, /-xcode-26\.\d+$/);
    });
  }
});
