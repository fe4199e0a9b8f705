import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';

import type { SpeechService } from '../../speech';
import chimeSound from './chime.wav';
import silenceSound from './silence.wav';

/**
 * `START_TIMEOUT_MS` is needed because expo-speech calls neither `onStart` nor `onError` when
 * Android's speech engine is disconnected.
 */
const START_TIMEOUT_MS = 2500;
/** Audio focus is released after `UTTERANCE_TIMEOUT_MS` when `onDone` is never called. */
const UTTERANCE_TIMEOUT_MS = 20_000;
const CHIME_DURATION_MS = 1000;

interface Utterance {
  isAudible: boolean;
  deadline: number;
  resolve: () => void;
}

/**
 * expo-speech neither activates an iOS audio session nor requests Android audio focus. The silent,
 * looping `focusPlayer` acquires the session or focus while it plays, which ducks other audio, and
 * releases it on `pause`.
 */
export class NativeSpeech implements SpeechService {
  private focusPlayer: AudioPlayer | null = null;
  private chimePlayer: AudioPlayer | null = null;
  private utterance: Utterance | null = null;
  private isAudioModeSet = false;

  speak(text: string, language: string): Promise<void> {
    this.utterance?.resolve();
    return new Promise((resolve) => {
      const utterance = {
        isAudible: false,
        deadline: Date.now() + START_TIMEOUT_MS,
        resolve,
      };
      this.utterance = utterance;
      // `startUtterance` rejects during a phone call on iOS, where the audio session cannot be
      // activated.
      this.startUtterance(utterance, text, language).catch(() =>
        this.endUtterance(utterance),
      );
    });
  }

  stop(): void {
    if (!this.utterance) return;
    void Speech.stop();
    this.endUtterance(this.utterance);
  }

  private async startUtterance(
    utterance: Utterance,
    text: string,
    language: string,
  ): Promise<void> {
    await Speech.stop();
    await this.ensureAudioMode();
    if (this.utterance !== utterance) return;

    this.focusPlayer ??= this.createFocusPlayer();
    this.focusPlayer.play();
    Speech.speak(text, {
      language,
      onStart: () => {
        utterance.isAudible = true;
        utterance.deadline = Date.now() + UTTERANCE_TIMEOUT_MS;
      },
      onDone: () => this.endUtterance(utterance),
      onStopped: () => this.endUtterance(utterance),
      onError: () => void this.playChime(utterance),
    });
  }

  /** On Android, each `setAudioModeAsync` enables the speakerphone, which can reroute a phone call. */
  private async ensureAudioMode(): Promise<void> {
    if (this.isAudioModeSet) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    this.isAudioModeSet = true;
  }

  private createFocusPlayer(): AudioPlayer {
    const player = createAudioPlayer(silenceSound, { updateInterval: 250 });
    player.loop = true;
    // Android pauses JavaScript timers in the background, but still delivers `playbackStatusUpdate`
    // events.
    player.addListener('playbackStatusUpdate', ({ playing }) => {
      const { utterance } = this;
      // Android resumes `player` after a transient focus loss, even when `pause` was called meanwhile.
      if (!utterance && playing) player.pause();
      if (!utterance || Date.now() < utterance.deadline) return;
      if (utterance.isAudible) this.endUtterance(utterance);
      else void this.playChime(utterance);
    });
    return player;
  }

  private async playChime(utterance: Utterance): Promise<void> {
    if (this.utterance !== utterance) return;
    utterance.isAudible = true;
    utterance.deadline = Date.now() + CHIME_DURATION_MS;
    this.chimePlayer ??= createAudioPlayer(chimeSound);
    await this.chimePlayer.seekTo(0);
    this.chimePlayer.play();
  }

  private endUtterance(utterance: Utterance): void {
    if (this.utterance !== utterance) return;
    this.utterance = null;
    this.focusPlayer?.pause();
    utterance.resolve();
  }
}
