import { writeFile } from 'node:fs/promises';

import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  type LatLon,
} from '@scoring';
import {
  formatOsmElement,
  OSM_XML_FOOTER,
  OSM_XML_HEADER,
} from '../osm/format-osm-xml';
import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../osm/osm-element';

/** `Offset` holds the meters east and north of the `OsmMap` origin. */
export type Offset = [eastM: number, northM: number];

export const CALIFORNIA_ORIGIN: LatLon = { lat: 38.58, lon: -121.49 };
export const ENGLAND_ORIGIN: LatLon = { lat: 51.4, lon: -1.9 };

/** Builds OSM elements for tests. Ways that contain the same `Offset` share a node. */
export class OsmMap {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  constructor(
    private readonly origin = CALIFORNIA_ORIGIN,
    private nextId = 1,
  ) {}

  getPoint([eastM, northM]: Offset): LatLon {
    const { lat, lon } = this.origin;
    return {
      lat: lat + northM / METERS_PER_DEGREE,
      lon: lon + eastM / getMetersPerLonDegree(lat),
    };
  }

  addNode(offset: Offset, tags?: OsmTags): number {
    const node = this.nodes.get(String(offset)) ?? {
      type: 'node',
      id: this.nextId++,
      ...this.getPoint(offset),
      tags,
    };
    this.nodes.set(String(offset), node);
    return node.id;
  }

  addWay(offsets: Offset[], tags: OsmTags): number {
    const refs = offsets.map((offset) => this.addNode(offset));
    this.ways.push({ type: 'way', id: this.nextId, refs, tags });
    return this.nextId++;
  }

  addRoad(name: string, offsets: Offset[], tags: OsmTags = {}): number {
    return this.addWay(offsets, {
      highway: 'secondary',
      maxspeed: '50',
      name,
      ...tags,
    });
  }

  addRelation(members: OsmRelation['members'], tags: OsmTags): void {
    this.relations.push({ type: 'relation', id: this.nextId++, members, tags });
  }

  listElements(): OsmElement[] {
    return [...this.nodes.values(), ...this.ways, ...this.relations];
  }
}

export async function writeOsmFile(
  path: string,
  elements: OsmElement[],
): Promise<string> {
  await writeFile(
    path,
    OSM_XML_HEADER + elements.map(formatOsmElement).join('') + OSM_XML_FOOTER,
  );
  return path;
}
