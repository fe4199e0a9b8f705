import { appendFile, cp, mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { formatGraphId, getGraphTilePath, groupByGraphTile } from './graph-id';
import { runValhallaTool } from './run-valhalla-tool';

export interface EdgeSpeeds {
  edgeId: number;
  freeflowKph: number;
  constrainedKph: number;
}

/** Copies `baseDirectory` first, because `valhalla_add_predicted_traffic` modifies tiles in place and never clears a speed. */
export async function writeTrafficSpeeds(
  baseDirectory: string,
  outputDirectory: string,
  speedBatches: AsyncIterable<EdgeSpeeds[]>,
): Promise<void> {
  await cp(baseDirectory, outputDirectory, { recursive: true });
  const csvDirectory = join(outputDirectory, 'speeds');
  await mkdir(csvDirectory);
  for await (const batch of speedBatches)
    await appendSpeeds(csvDirectory, batch);
  await runValhallaTool(
    'valhalla_add_predicted_traffic',
    {
      logging: { type: 'std_err', color: false },
      mjolnir: { tile_dir: outputDirectory },
    },
    csvDirectory,
  );
  await rm(csvDirectory, { recursive: true });
}

/** `valhalla_add_predicted_traffic` expects one CSV file for each graph tile, under the tile's own relative path. */
async function appendSpeeds(
  csvDirectory: string,
  batch: EdgeSpeeds[],
): Promise<void> {
  for (const [tileId, speeds] of groupByGraphTile(batch)) {
    const path = join(csvDirectory, `${getGraphTilePath(tileId)}.csv`);
    const rows = speeds.map(
      ({ edgeId, freeflowKph, constrainedKph }) =>
        `${formatGraphId(edgeId)},${freeflowKph},${constrainedKph}\n`,
    );
    await mkdir(dirname(path), { recursive: true });
    await appendFile(path, rows.join(''));
  }
}
