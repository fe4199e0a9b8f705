import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { PROJECT_DIRECTORY } from './releaseEnvironment';

function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

describe('the expo-location patch', () => {
  const { version } = JSON.parse(
    readProjectFile('node_modules/expo-location/package.json'),
  );
  const patchName = `expo-location+${version}.patch`;

  it('is written for the installed version', () => {
    assert.deepEqual(readdirSync(join(PROJECT_DIRECTORY, 'patches')), [
      patchName,
    ]);
  });

  it('is applied to the installed sources', () => {
    const fileDiffs = readProjectFile(`patches/${patchName}`)
      .split(/^\+\+\+ b\//m)
      .slice(1);

    const missingLines = fileDiffs.flatMap((fileDiff) => {
      const [path, ...lines] = fileDiff.split('\n');
      const source = readProjectFile(path);
      return lines.filter(
        (line) => line.startsWith('+') && !source.includes(line.slice(1)),
      );
    });

    assert.equal(fileDiffs.length, 3);
    assert.deepEqual(missingLines, []);
  });

  it('is compiled, because autolinking builds the Gradle project from source', () => {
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

    const { projects } = modules.find(
      ({ packageName }) => packageName === 'expo-location',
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
