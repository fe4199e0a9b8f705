import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { DataSet } from './dataSet';
import { PROJECT_DIRECTORY } from './directories';

const SOURCE_DIRECTORIES = [
  'dev/sampleData',
  'dev/map/basemap',
  'server/migrations',
];
const SOURCE_FILE_NAME = /(?<!\.test)\.(ts|sql)$/;
const ID_LENGTH = 12;

function listSourcePaths(directoryName: string): string[] {
  const directory = path.join(PROJECT_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => SOURCE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

function listInputPaths({ roads, crashes, traffic = [] }: DataSet): string[] {
  return [...roads, ...[...crashes, ...traffic].flatMap(({ files }) => files)];
}

/** Hashes the files in `SOURCE_DIRECTORIES` and the modification times of the files in `dataSet`. */
export function getSnapshotId(dataSet: DataSet | null): string {
  const hash = createHash('sha256');
  // `PROJECT_DIRECTORY` is hashed because a database references the routing files of one checkout.
  hash.update(PROJECT_DIRECTORY).update(JSON.stringify(dataSet));
  for (const sourcePath of SOURCE_DIRECTORIES.flatMap(listSourcePaths)) {
    hash.update(readFileSync(sourcePath));
  }
  for (const inputPath of dataSet ? listInputPaths(dataSet) : []) {
    hash.update(String(statSync(inputPath).mtimeMs));
  }
  return hash.digest('hex').slice(0, ID_LENGTH);
}
