import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PROJECT_DIRECTORY, RELEASE_ENVIRONMENT } from './releaseEnvironment';

// `expo prebuild` rewrites package.json, so it runs in a temporary copy.
const copyDirectory = mkdtempSync(join(tmpdir(), 'fairmile-prebuild-'));

function runExpo(commandArguments, settings = {}) {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: copyDirectory,
    env: { ...RELEASE_ENVIRONMENT, ...settings },
    stdio: 'pipe',
  });
}

const readInfoPlist = () =>
  readFileSync(join(copyDirectory, 'ios/Fairmile/Info.plist'), 'utf8');
const readManifest = () =>
  readFileSync(
    join(copyDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(copyDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    join(PROJECT_DIRECTORY, 'node_modules'),
    join(copyDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install']);
});

after(() => rmSync(copyDirectory, { recursive: true }));

describe('Info.plist', () => {
  for (const key of [
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]) {
    it(`sets a custom usage description in ${key}`, () => {
      assert.match(
        readInfoPlist(),
        new RegExp(`<key>${key}</key>\\s*<string>Fairmile uses`),
      );
    });
  }

  it('omits NSMicrophoneUsageDescription', () => {
    assert.doesNotMatch(readInfoPlist(), /NSMicrophoneUsageDescription/);
  });

  for (const mode of ['audio', 'location', 'processing']) {
    it(`declares the background mode ${mode}`, () => {
      const [, modes] = readInfoPlist().match(
        /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s,
      );
      assert.match(modes, new RegExp(`<string>${mode}</string>`));
    });
  }
});

describe('the iOS entitlements', () => {
  it('omit aps-environment', () => {
    assert.doesNotMatch(
      readFileSync(
        join(copyDirectory, 'ios/Fairmile/Fairmile.entitlements'),
        'utf8',
      ),
      /aps-environment/,
    );
  });
});

describe('AndroidManifest.xml', () => {
  for (const permission of [
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'ACTIVITY_RECOGNITION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
  ]) {
    it(`requests ${permission}`, () => {
      assert.match(
        readManifest(),
        new RegExp(`"android.permission.${permission}"/>`),
      );
    });
  }

  for (const permission of [
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]) {
    it(`removes ${permission}`, () => {
      assert.match(
        readManifest(),
        new RegExp(
          `"android.permission.${permission}"[^>]*tools:node="remove"`,
        ),
      );
    });
  }

  it('omits the microphone permission and the media playback service', () => {
    assert.doesNotMatch(
      readManifest(),
      /RECORD_AUDIO|MEDIA_PLAYBACK|AudioControlsService/,
    );
  });

  it('sets the Google Maps key from ANDROID_MAPS_API_KEY', () => {
    assert.match(
      readManifest(),
      /geo\.API_KEY" android:value="example-maps-key"/,
    );
  });
});

describe('the release configuration', () => {
  it('rejects an EXPO_PUBLIC_API_URL without HTTPS', () => {
    assert.throws(
      () =>
        runExpo(['config'], {
          EXPO_PUBLIC_API_URL: 'http://api.fairmile.example',
        }),
      /must start with https/,
    );
  });

  it('rejects an empty ANDROID_MAPS_API_KEY', () => {
    assert.throws(
      () => runExpo(['config'], { ANDROID_MAPS_API_KEY: '' }),
      /ANDROID_MAPS_API_KEY is required/,
    );
  });
});
