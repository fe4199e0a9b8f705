/** `SpeechService` ducks other audio for the duration of each utterance. */
export interface SpeechService {
  /**
   * Interrupts the current utterance, and resolves when `text` has been spoken. Plays a chime
   * instead when text-to-speech is unavailable. Never rejects.
   */
  speak(text: string, language: string): Promise<void>;
  stop(): void;
}
