import { useMemo, useState } from 'react';

import {
  listHeaviestPasses,
  type HotspotPass,
  type ScoredRoute,
} from '@scoring';

import { summarizeScore, type ScoreSummary } from './summarizeScore';

const INITIAL_PASS_COUNT = 5;
const PASS_PAGE_SIZE = 20;

interface ScoreDetailsState {
  summary: ScoreSummary;
  /** `visiblePasses` is sorted by descending `weight`. */
  visiblePasses: HotspotPass[];
  hiddenPassCount: number;
  showMorePasses: () => void;
}

export function useScoreDetails(score: ScoredRoute): ScoreDetailsState {
  const [passLimit, setPassLimit] = useState(INITIAL_PASS_COUNT);
  const summary = useMemo(() => summarizeScore(score), [score]);
  const visiblePasses = useMemo(
    () => listHeaviestPasses(score.passes, passLimit),
    [score, passLimit],
  );
  return {
    summary,
    visiblePasses,
    hiddenPassCount: summary.hotspotCount - visiblePasses.length,
    showMorePasses: () => setPassLimit(passLimit + PASS_PAGE_SIZE),
  };
}
