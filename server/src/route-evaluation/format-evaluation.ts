import {
  type RouteComparison,
  type RouteTotals,
  sumRoutes,
} from './compare-routes';
import { measureConcentration } from './measure-concentration';
import type { Evaluation } from './route-evaluation.service';

const TOP_HOTSPOT_SHARES = [0.05, 0.1];
const COLUMN_WIDTH = 14;
const LABEL_WIDTH = 32;

const MEASURE_LABELS: [keyof RouteTotals, string][] = [
  ['testPeriodWeight', 'Crash weight, test years'],
  ['trainingPeriodWeight', 'Crash weight, hotspot years'],
  ['durationS', 'Time'],
  ['distanceM', 'Distance'],
  ['maneuverCount', 'Maneuvers'],
];

export function formatEvaluation({
  region,
  testPeriodCrashes,
  comparisons,
}: Evaluation): string {
  const [fastest, plainFastest, plain, crashAware] = (
    ['fastest', 'plainFastest', 'plain', 'crashAware'] as const
  ).map((choice) =>
    sumRoutes(
      comparisons.map((comparison) => comparison[choice]),
      testPeriodCrashes,
    ),
  );
  const getChange = (totals: RouteTotals, measure: keyof RouteTotals): number =>
    totals[measure] / fastest[measure] - 1;
  const reductionRatio =
    getChange(crashAware, 'testPeriodWeight') /
    getChange(plain, 'testPeriodWeight');
  const [fastestUncovered, ...otherUncovered] = [
    fastest,
    plain,
    crashAware,
  ].map(({ uncoveredM, distanceM }) => formatPercent(uncoveredM / distanceM));
  return [
    `${comparisons.length} pairs, ${region.hotspots.length} hotspots, eRef ${region.eRef}, ${testPeriodCrashes.length} crashes in the test years`,
    '',
    formatRow('Against the fastest route', ['Plain', 'Crash-aware']),
    ...MEASURE_LABELS.map(([measure, label]) =>
      formatRow(
        label,
        [plain, crashAware].map((totals) =>
          formatPercent(getChange(totals, measure), 'exceptZero'),
        ),
      ),
    ),
    formatRow(`Uncovered (fastest: ${fastestUncovered})`, otherUncovered),
    '',
    `Crash-aware reduction over plain reduction, test years: ${Number.isFinite(reductionRatio) ? reductionRatio.toFixed(2) : 'undefined'}`,
    `Crash-aware against the fastest plain route: weight ${formatPercent(crashAware.testPeriodWeight / plainFastest.testPeriodWeight - 1, 'exceptZero')} in the test years, time ${formatPercent(crashAware.durationS / plainFastest.durationS - 1, 'exceptZero')}`,
    ...TOP_HOTSPOT_SHARES.map(
      (share) =>
        `Fatal and serious crashes of the test years at the top ${share * 100}% of hotspots: ${formatPercent(measureConcentration(region.hotspots, testPeriodCrashes, share))}`,
    ),
    '',
  ].join('\n');
}

/** Returns a FeatureCollection with the `fastest` and `crashAware` routes of each comparison. */
export function formatRoutesAsGeoJson(comparisons: RouteComparison[]): string {
  const features = comparisons.flatMap((comparison, pairIndex) =>
    (['fastest', 'crashAware'] as const).map((choice) => {
      const { points, durationS, maneuvers } = comparison[choice];
      return {
        type: 'Feature',
        properties: {
          pairIndex,
          choice,
          durationS,
          maneuverCount: maneuvers.length,
        },
        geometry: {
          type: 'LineString',
          coordinates: points.map(({ lat, lon }) => [lon, lat]),
        },
      };
    }),
  );
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function formatRow(label: string, cells: string[]): string {
  return (
    label.padEnd(LABEL_WIDTH) +
    cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('')
  );
}

function formatPercent(
  share: number,
  signDisplay: 'auto' | 'exceptZero' = 'auto',
): string {
  return share.toLocaleString('en', {
    style: 'percent',
    minimumFractionDigits: 1,
    signDisplay,
  });
}
