import { parseArgs } from 'node:util';

import { scoreRoute } from '@scoring';

import { buildRouteReport } from './buildRouteReport';
import { readHotspotsFile } from './readHotspotsFile';
import { readRouteFile } from './readRouteFile';
import { InputError, runCommand } from './runCommand';

const USAGE = `Usage: npm run -s score-route -- --route FILE --hotspots FILE

  --route     a GeoJSON LineString
  --hotspots  { regions: [{ regionCode, eRef, coveragePolygon, hotspots }] }`;

function printRouteScore(): void {
  const { values } = parseArgs({
    options: {
      route: { type: 'string' },
      hotspots: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!values.route || !values.hotspots) {
    throw new InputError(`--route and --hotspots are required\n${USAGE}`);
  }

  const points = readRouteFile(values.route);
  const regions = readHotspotsFile(values.hotspots);
  const report = buildRouteReport(scoreRoute(points, regions));
  console.log(JSON.stringify(report, null, 2));
}

void runCommand(printRouteScore);
