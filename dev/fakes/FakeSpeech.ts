import type { SpeechService } from '@/platform/speech';
import { ListenerSet } from '@/utils/ListenerSet';

interface SpokenText {
  text: string;
  language: string;
}

/** `FakeSpeech` records and publishes the text of each `speak` call. */
export class FakeSpeech
  extends ListenerSet<SpokenText>
  implements SpeechService
{
  stopCount = 0;
  transcript: readonly SpokenText[] = [];

  async speak(text: string, language: string): Promise<void> {
    this.transcript = [...this.transcript, { text, language }];
    this.publish({ text, language });
  }

  stop(): void {
    this.stopCount++;
  }
}
