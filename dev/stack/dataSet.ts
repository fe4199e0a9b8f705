import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LatLon } from '@scoring';

import { JsonValue } from '../commands/JsonValue';
import { SAMPLE_PLACES } from '../sampleData/samplePlaces';

/** The input files of the server's importers. */
export interface DataSet {
  roads: string[];
  /** One `import-crashes` command each; `options` are its options, without the dashes. */
  crashes: { files: string[]; options: Record<string, string> }[];
}

export interface CustomDataSet extends DataSet {
  startPosition: LatLon;
}

/** The file paths in a data set file are relative to it. */
export function readDataSet(filePath: string): CustomDataSet {
  const json = JsonValue.readFile(filePath);
  const resolvePath = (item: JsonValue): string => {
    const resolvedPath = path.resolve(path.dirname(filePath), item.getString());
    if (!existsSync(resolvedPath))
      throw item.createError('the path of an existing file');
    return resolvedPath;
  };
  const readOptions = (options: JsonValue): Record<string, string> =>
    Object.fromEntries(
      Object.keys(options.value ?? {}).map((name) => [
        name,
        options.getProperty(name).getString(),
      ]),
    );
  const position = json.getProperty('startPosition');

  return {
    startPosition: {
      lat: position.getProperty('lat').getLatitude(),
      lon: position.getProperty('lon').getLongitude(),
    },
    roads: json.getProperty('roads').getItems(1).map(resolvePath),
    crashes: json
      .getProperty('crashes')
      .getItems()
      .map((item) => ({
        files: item.getProperty('files').getItems(1).map(resolvePath),
        options: readOptions(item.getProperty('options')),
      })),
  };
}

/** The data set named by `DATA_SET`; null stands for the sample data. */
export function readConfiguredDataSet(): CustomDataSet | null {
  return process.env.DATA_SET ? readDataSet(process.env.DATA_SET) : null;
}

export function getStartPosition(dataSet: CustomDataSet | null): LatLon {
  return dataSet?.startPosition ?? SAMPLE_PLACES.home;
}
