import { parseArgs } from 'node:util';

import { TRACKING_MODES } from '@rules/account';

import { listDistinctPasses } from '@scoring';
import type { TripDetail } from '@/services/trips/Trip';

import { replayTrace } from '../simulator/replayTrace';
import { readHotspotsFile } from './readHotspotsFile';
import { readPlanFile } from './readPlanFile';
import { readTraceFile } from './readTraceFile';
import { InputError, runCommand } from './runCommand';

const USAGE = `Usage: npm run -s replay-track -- --track FILE [--hotspots FILE] [--mode MODE] [--system SYSTEM] [--route FILE] [--warnings]

  --track     CSV: ts (Unix seconds), latitude, longitude, accuracy, sensed_speed, bearing
  --hotspots  { regions: [{ regionCode, eRef, coveragePolygon, hotspots }] }
  --mode      high, balanced (default) or saver
  --system    android (default) or ios: whose delivery rules to simulate
  --route     one route of POST /routes as JSON: starts that plan offline, and prints announcements
  --warnings  enables hotspot warnings without --route, and prints announcements`;

function parseChoice<Choice extends string>(
  name: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (!choice)
    throw new InputError(
      `--${name} must be one of ${choices.join(', ')}, received "${value}"`,
    );
  return choice;
}

function buildTripReport(trip: TripDetail): object {
  const routeScore = trip.analysis?.routeScore;
  return {
    status: trip.status,
    score: trip.score,
    startedAt: new Date(trip.startedAt).toISOString(),
    endedAt: new Date(trip.endedAt).toISOString(),
    distanceM: trip.distanceM,
    durationS: trip.durationS,
    hotspotIds: listDistinctPasses(routeScore?.passes ?? []).map(
      ({ hotspot }) => hotspot.id,
    ),
    trackPoints: trip.points.map((point) => ({
      ...point,
      ts: new Date(point.ts).toISOString(),
    })),
  };
}

async function printReport(): Promise<void> {
  const { values } = parseArgs({
    options: {
      track: { type: 'string' },
      hotspots: { type: 'string' },
      mode: { type: 'string', default: 'balanced' },
      system: { type: 'string', default: 'android' },
      route: { type: 'string' },
      warnings: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!values.track) throw new InputError(`--track is required\n${USAGE}`);

  const { trips, announcements } = await replayTrace(
    readTraceFile(values.track),
    {
      preferences: {
        trackingMode: parseChoice('mode', values.mode, TRACKING_MODES),
      },
      system: parseChoice('system', values.system, ['android', 'ios'] as const),
      regions: values.hotspots ? readHotspotsFile(values.hotspots) : [],
      plan: values.route ? readPlanFile(values.route) : undefined,
      warnsOnEveryDrive: values.warnings,
    },
  );
  const report = {
    trips: trips.map(buildTripReport),
    ...((values.route || values.warnings) && {
      announcements: announcements.map(({ ts, kind, text }) => ({
        ts: new Date(ts).toISOString(),
        kind,
        text,
      })),
    }),
  };
  console.log(JSON.stringify(report, null, 2));
}

void runCommand(printReport);
