import { existsSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  utimes,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { Basemap } from '../map/basemap/basemap';
import { readBasemap } from '../map/basemap/readBasemap';
import { writeSampleData } from '../sampleData/writeSampleData';
import type { DataSet, ImportInvocation } from './dataSet';
import { CACHE_DIRECTORY } from './directories';
import { getSnapshotId } from './getSnapshotId';
import type { PostgresCluster } from './PostgresCluster';
import { runServerCli } from './serverProcess';
import type { Supervisor } from './Supervisor';

const UNUSED_SNAPSHOT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * `Snapshot` is a template database with imported roads and crashes, and the routing files that it
 * references.
 */
export interface Snapshot {
  directory: string;
  routingDirectory: string;
  /** `buildSnapshot` writes `basemapPath` last, so the file exists only for a complete snapshot. */
  basemapPath: string;
  /** `databasePrefix` is the name prefix of the template database and its clones. */
  databasePrefix: string;
  templateName: string;
}

function getSnapshotPaths(id: string): Snapshot {
  const directory = path.join(CACHE_DIRECTORY, id);
  const databasePrefix = `fairmile_${id}_`;
  return {
    directory,
    routingDirectory: path.join(directory, 'routing'),
    basemapPath: path.join(directory, 'basemap.bin'),
    databasePrefix,
    templateName: `${databasePrefix}template`,
  };
}

async function removeSnapshot(
  cluster: PostgresCluster,
  { directory, databasePrefix }: Snapshot,
): Promise<void> {
  for (const name of await cluster.listDatabases()) {
    if (name.startsWith(databasePrefix)) await cluster.dropDatabase(name);
  }
  await rm(directory, { recursive: true, force: true });
}

async function removeUnusedSnapshots(cluster: PostgresCluster): Promise<void> {
  for (const snapshot of (await readdir(CACHE_DIRECTORY)).map(
    getSnapshotPaths,
  )) {
    const { mtimeMs } = await stat(snapshot.directory);
    if (Date.now() - mtimeMs > UNUSED_SNAPSHOT_LIFETIME_MS)
      await removeSnapshot(cluster, snapshot);
  }
}

function listArguments({ files, options }: ImportInvocation): string[] {
  return [
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ...files,
  ];
}

async function buildSnapshot(
  supervisor: Supervisor,
  cluster: PostgresCluster,
  snapshot: Snapshot,
  dataSet: DataSet | null,
): Promise<void> {
  console.log(
    `Loading ${dataSet ? 'the data set' : 'the sample data'}. Later starts reuse it.`,
  );
  await removeSnapshot(cluster, snapshot);
  await mkdir(snapshot.directory, { recursive: true });
  await cluster.createDatabase(snapshot.templateName);

  const {
    roads,
    crashes,
    traffic = [],
  } = dataSet ??
  (await writeSampleData(path.join(snapshot.directory, 'input')));
  const environment = {
    DATABASE_URL: cluster.getUrl(snapshot.templateName),
    ROUTING_DATA_DIR: snapshot.routingDirectory,
  };
  await runServerCli(supervisor, ['import-roads', ...roads], environment);
  for (const invocation of traffic)
    await runServerCli(
      supervisor,
      ['import-traffic', ...listArguments(invocation)],
      environment,
    );
  for (const invocation of crashes)
    await runServerCli(
      supervisor,
      ['import-crashes', ...listArguments(invocation)],
      environment,
    );
  await writeFile(snapshot.basemapPath, serialize(await readBasemap(roads)));
}

/** Imports `dataSet`, or the sample data when it is null, unless its snapshot is cached. */
export async function prepareSnapshot(
  supervisor: Supervisor,
  cluster: PostgresCluster,
  dataSet: DataSet | null,
): Promise<Snapshot> {
  const snapshot = getSnapshotPaths(getSnapshotId(dataSet));
  await cluster.runExclusively(snapshot.templateName, async () => {
    const hasTemplate = (await cluster.listDatabases()).includes(
      snapshot.templateName,
    );
    if (!hasTemplate || !existsSync(snapshot.basemapPath))
      await buildSnapshot(supervisor, cluster, snapshot, dataSet);
  });
  await utimes(snapshot.directory, new Date(), new Date());
  await removeUnusedSnapshots(cluster);
  return snapshot;
}

export async function loadBasemap({ basemapPath }: Snapshot): Promise<Basemap> {
  return deserialize(await readFile(basemapPath)) as Basemap;
}
