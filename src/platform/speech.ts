/** Other audio is ducked for the duration of each utterance. */
export interface SpeechService {
  /** Interrupts the current utterance. Plays a chime instead when text-to-speech is unavailable. */
  speak(text: string, language: string): void;
  stop(): void;
}
