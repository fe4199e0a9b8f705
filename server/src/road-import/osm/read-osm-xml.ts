import { createReadStream } from 'node:fs';

import { SaxesParser } from 'saxes';

import type { OsmElement } from './osm-element';

type Attributes = Record<string, string | undefined>;

export async function* readOsmXml(path: string): AsyncGenerator<OsmElement[]> {
  const parser = new SaxesParser();
  let batch: OsmElement[] = [];
  let element: OsmElement | null = null;

  parser.on('opentag', ({ name, attributes }) => {
    try {
      if (element) addChild(element, name, attributes);
      else element = createElement(name, attributes);
    } catch (error) {
      parser.fail(`<${name}> ${(error as Error).message}`);
    }
  });
  parser.on('closetag', ({ name }) => {
    if (name !== element?.type) return;
    batch.push(element);
    element = null;
  });

  for await (const chunk of createReadStream(path, 'utf8')) {
    parser.write(chunk as string);
    yield batch;
    batch = [];
  }
  parser.close();
}

function createElement(
  type: string,
  attributes: Attributes,
): OsmElement | null {
  switch (type) {
    case 'node':
      return {
        type,
        id: readNumber(attributes, 'id'),
        lat: readNumber(attributes, 'lat', 90),
        lon: readNumber(attributes, 'lon', 180),
      };
    case 'way':
      return { type, id: readNumber(attributes, 'id'), refs: [] };
    case 'relation':
      return { type, id: readNumber(attributes, 'id'), members: [] };
    default:
      return null;
  }
}

function addChild(
  parent: OsmElement,
  name: string,
  attributes: Attributes,
): void {
  if (name === 'tag' && attributes.k) {
    (parent.tags ??= {})[attributes.k] = attributes.v;
  } else if (name === 'nd' && parent.type === 'way') {
    parent.refs.push(readNumber(attributes, 'ref'));
  } else if (name === 'member' && parent.type === 'relation') {
    const { type = '', role = '' } = attributes;
    parent.members.push({ type, ref: readNumber(attributes, 'ref'), role });
  }
}

function readNumber(
  attributes: Attributes,
  name: string,
  maxMagnitude = Number.MAX_SAFE_INTEGER,
): number {
  const text = attributes[name] ?? '';
  const value = text.trim() === '' ? NaN : Number(text);
  if (Math.abs(value) <= maxMagnitude) return value;
  throw new RangeError(`has an invalid ${name} attribute: "${text}"`);
}
