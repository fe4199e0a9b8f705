import { useSyncExternalStore, type ReactElement } from 'react';

import type { FakeSpeech } from '../fakes/FakeSpeech';

const MAX_LINE_COUNT = 6;

/** Lists the latest utterances of `speech`, newest first. */
export function SpeechTranscript({
  speech,
}: {
  speech: FakeSpeech;
}): ReactElement {
  const transcript = useSyncExternalStore(
    (listener) => speech.subscribe(listener),
    () => speech.transcript,
  );
  return (
    <div role='log' aria-label='Spoken' style={{ display: 'grid', gap: 4 }}>
      {transcript.length === 0 && 'Nothing yet'}
      {transcript
        .slice(-MAX_LINE_COUNT)
        .reverse()
        .map(({ text }, index) => (
          <div key={index} style={{ opacity: index === 0 ? 1 : 0.7 }}>
            “{text}”
          </div>
        ))}
    </div>
  );
}
