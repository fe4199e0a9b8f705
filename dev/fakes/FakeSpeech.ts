import type { SpeechService } from '@/platform/speech';
import { ListenerSet } from '@/utils/ListenerSet';

export interface SpokenText {
  text: string;
  language: string;
}

/** Records each utterance, and publishes it; `stop` publishes null. */
export class FakeSpeech
  extends ListenerSet<SpokenText | null>
  implements SpeechService
{
  transcript: readonly SpokenText[] = [];

  async speak(text: string, language: string): Promise<void> {
    this.transcript = [...this.transcript, { text, language }];
    this.publish({ text, language });
  }

  stop(): void {
    this.publish(null);
  }
}
