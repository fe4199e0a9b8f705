import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { LatLon } from '@scoring';

import { readJsonFile } from '../commands/readJsonFile';
import { SAMPLE_PLACES } from '../sampleData/samplePlaces';

/**
 * `ImportInvocation` is one invocation of an import command. The keys of `options` are flag names
 * without `--`.
 */
export interface ImportInvocation {
  files: string[];
  options: Record<string, string>;
}

/** `DataSet` lists the input files of the server's importers. */
export interface DataSet {
  roads: string[];
  crashes: ImportInvocation[];
  traffic?: ImportInvocation[];
}

export interface CustomDataSet extends DataSet {
  startPosition: LatLon;
}

/** Resolves the input paths relative to the directory of `filePath`. */
export function readDataSet(filePath: string): CustomDataSet {
  const inputPath = z
    .string()
    .transform((item) => path.resolve(path.dirname(filePath), item))
    .refine(existsSync, 'must be the path of an existing file');
  const filePaths = z.array(inputPath).min(1);
  const invocation = z.object({
    files: filePaths,
    options: z
      .object({
        injuries: inputPath,
        casualties: inputPath,
        vehicles: inputPath,
      })
      .partial()
      .catchall(z.string())
      .default({}),
  });
  return readJsonFile(
    filePath,
    z.object({
      startPosition: z.object({
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
      }),
      roads: filePaths,
      crashes: z.array(invocation),
      traffic: z.array(invocation).optional(),
    }),
  );
}

/** Reads the file named by `DATA_SET`. Returns null when it is unset, which selects the sample data. */
export function readConfiguredDataSet(): CustomDataSet | null {
  return process.env.DATA_SET ? readDataSet(process.env.DATA_SET) : null;
}

export function getStartPosition(dataSet: CustomDataSet | null): LatLon {
  return dataSet?.startPosition ?? SAMPLE_PLACES.home;
}
