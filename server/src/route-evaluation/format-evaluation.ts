import type { RouteComparison } from './compare-routes';
import { measureConcentration } from './measure-concentration';
import { type FlowError, measureFlowError } from './measure-flow-error';
import type { Evaluation } from './route-evaluation.service';
import type { RouteMetrics } from './route-meter';

const TOP_HOTSPOT_SHARES = [0.05, 0.1];
const COLUMN_WIDTH = 14;
const LABEL_WIDTH = 36;

type Metric = keyof RouteMetrics;

const CHANGE_LABELS: [Metric, string][] = [
  ['testPeriodWeightPerVehicle', 'Weight per vehicle, test years'],
  ['testPeriodWeight', 'Crash weight, test years'],
  ['trainingPeriodWeight', 'Crash weight, hotspot years'],
  ['durationS', 'Time'],
  ['distanceM', 'Distance'],
  ['maneuverCount', 'Maneuvers'],
  ['crossTrafficTurnCount', 'Turns across traffic'],
];

const LENGTH_SHARE_LABELS: [Metric, string][] = [
  ['minorStreetM', 'Minor streets'],
  ['uncoveredM', 'Uncovered'],
];

export function formatEvaluation(evaluation: Evaluation): string {
  const { region, testPeriodCrashes, comparisons } = evaluation;
  return [
    `${comparisons.length} pairs, ${region.hotspots.length} hotspots, eRef ${region.eRef}, ${testPeriodCrashes.length} crashes in the test years`,
    '',
    ...formatRouteMetrics(evaluation),
    ...TOP_HOTSPOT_SHARES.map(
      (share) =>
        `Fatal and serious crashes of the test years at the top ${share * 100}% of hotspots: ${formatPercent(measureConcentration(region.hotspots, testPeriodCrashes, share))}`,
    ),
    ...formatFlowError(evaluation),
    '',
  ].join('\n');
}

function formatRouteMetrics({
  comparisons,
  measureRoute,
}: Evaluation): string[] {
  const [fastest, plainFastest, plain, crashAware] = (
    ['fastest', 'plainFastest', 'plain', 'crashAware'] as const
  ).map((choice) => comparisons.map((routes) => measureRoute(routes[choice])));
  const countChanged = (choice: 'plain' | 'crashAware'): number =>
    comparisons.filter((routes) => routes[choice] !== routes.fastest).length;
  const countWorse = (metrics: RouteMetrics[]): number =>
    metrics.filter(
      (route, index) =>
        route.testPeriodWeightPerVehicle >
        fastest[index].testPeriodWeightPerVehicle,
    ).length;
  const changedCounts = [countChanged('plain'), countChanged('crashAware')];
  return [
    formatRow('Tagged against the fastest route', ['Plain', 'Crash-aware']),
    ...CHANGE_LABELS.map(([metric, label]) =>
      formatRow(
        label,
        [plain, crashAware].map((metrics) =>
          formatChange(metrics, fastest, metric),
        ),
      ),
    ),
    formatRow('Changed routes', changedCounts.map(String)),
    formatRow(
      'Changed and worse per vehicle',
      [plain, crashAware].map((metrics, index) =>
        formatPercent(countWorse(metrics) / Math.max(1, changedCounts[index])),
      ),
    ),
    ...LENGTH_SHARE_LABELS.map(([metric, label]) =>
      formatRow(
        `${label} (fastest: ${formatLengthShare(fastest, metric)})`,
        [plain, crashAware].map((metrics) =>
          formatLengthShare(metrics, metric),
        ),
      ),
    ),
    '',
    `Crash-aware against the fastest plain route: weight per vehicle ${formatChange(crashAware, plainFastest, 'testPeriodWeightPerVehicle')} and weight ${formatChange(crashAware, plainFastest, 'testPeriodWeight')} in the test years, time ${formatChange(crashAware, plainFastest, 'durationS')}`,
  ];
}

function formatFlowError({ counts }: Evaluation): string[] {
  if (counts.length === 0)
    return [
      'No traffic count lies on a road of this area; all flows are class defaults',
    ];
  const { model, defaults } = measureFlowError(counts);
  const formatError = (error: FlowError): string =>
    `median error ${formatPercent(error.medianError)}, ${formatPercent(error.withinFactorOfTwoShare)} within a factor of 2`;
  return [
    `Flow model on ${counts.length} held-out counts: ${formatError(model)}`,
    `Class defaults on the same counts: ${formatError(defaults)}`,
  ];
}

function sumMetric(routes: RouteMetrics[], metric: Metric): number {
  return routes.reduce((sum, route) => sum + route[metric], 0);
}

function formatChange(
  routes: RouteMetrics[],
  baseline: RouteMetrics[],
  metric: Metric,
): string {
  const baselineSum = sumMetric(baseline, metric);
  if (baselineSum === 0) return 'n/a';
  return formatPercent(
    sumMetric(routes, metric) / baselineSum - 1,
    'exceptZero',
  );
}

function formatLengthShare(routes: RouteMetrics[], metric: Metric): string {
  return formatPercent(
    sumMetric(routes, metric) / sumMetric(routes, 'distanceM'),
  );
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
