import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { NativeSpeech } from './NativeSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

let players;
let speech;

function createPlayer() {
  const player = {
    isPlaying: false,
    play: () => (player.isPlaying = true),
    pause: () => (player.isPlaying = false),
    seekTo: async () => undefined,
    addListener: (_event, listener) =>
      setInterval(() => player.isPlaying && listener({ playing: true }), 250),
  };
  players.push(player);
  return player;
}

/** Speaks `text`, and returns the callbacks that were passed to expo-speech. */
async function speak(text = 'Turn left.') {
  speech.speak(text, 'en-GB');
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(Speech.speak).mock.lastCall?.[1];
}

const hasAudioFocus = () => players[0].isPlaying;
const hasPlayedChime = () => players[1]?.isPlaying ?? false;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(createAudioPlayer).mockImplementation(createPlayer);
  players = [];
  speech = new NativeSpeech();
});

afterEach(() => jest.useRealTimers());

it('sets an audio mode that ducks other audio, in the background and in silent mode', async () => {
  await speak();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('calls setAudioModeAsync once for two utterances', async () => {
  await speak('Turn left.');
  await speak('Turn right.');

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

it('holds audio focus during an utterance of 5 s', async () => {
  (await speak()).onStart();

  await jest.advanceTimersByTimeAsync(5000);

  expect(hasAudioFocus()).toBe(true);
});

it('plays no chime during an utterance of 5 s', async () => {
  (await speak()).onStart();

  await jest.advanceTimersByTimeAsync(5000);

  expect(hasPlayedChime()).toBe(false);
});

it('releases audio focus on onDone', async () => {
  (await speak()).onDone();

  expect(hasAudioFocus()).toBe(false);
});

it('releases audio focus after 20 s without onDone', async () => {
  (await speak()).onStart();

  await jest.advanceTimersByTimeAsync(20_500);

  expect(hasAudioFocus()).toBe(false);
});

it('releases audio focus when Android resumes the player after onDone', async () => {
  (await speak()).onDone();

  players[0].play();
  await jest.advanceTimersByTimeAsync(250);

  expect(hasAudioFocus()).toBe(false);
});

it('keeps audio focus when an interrupted utterance calls onStopped', async () => {
  const interrupted = await speak('Crash hotspot ahead.');
  await speak('Turn left.');

  interrupted.onStopped();

  expect(hasAudioFocus()).toBe(true);
});

it('resolves speak when the utterance is interrupted', async () => {
  const interrupted = speech.speak('Crash hotspot ahead.', 'en-US');

  await speak('Turn left.');

  await expect(interrupted).resolves.toBeUndefined();
});

it('plays the chime on onError', async () => {
  (await speak()).onError();
  await jest.advanceTimersByTimeAsync(0);

  expect(hasPlayedChime()).toBe(true);
});

it('plays the chime when onStart is never called', async () => {
  await speak();

  await jest.advanceTimersByTimeAsync(4000);

  expect(hasPlayedChime()).toBe(true);
});

it('releases audio focus when onStart is never called', async () => {
  await speak();

  await jest.advanceTimersByTimeAsync(4000);

  expect(hasAudioFocus()).toBe(false);
});

it('does not speak when stop is called before the audio mode is set', async () => {
  speech.speak('Turn left.', 'en-US');

  speech.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(Speech.speak).not.toHaveBeenCalled();
});
