import type { LatLon } from '@scoring';
import type { ImportedPlace } from '../../places/place';
import type { OsmElement } from '../osm/osm-element';
import type { Junction } from './junction-finder';
import { type Locality, LocalityIndex } from './locality-index';
import {
  findPoiCategory,
  findPostcode,
  findStreetAddress,
  listAliases,
} from './place-tags';
import type { Street } from './street-collector';

const ADDRESS_IMPORTANCE = 0.2;
const POSTCODE_IMPORTANCE = 0.4;

/** Creates an `ImportedPlace` for a map feature, with its district and town as `context`. */
export class PlaceFactory {
  private readonly towns: LocalityIndex;
  private readonly districts: LocalityIndex;

  constructor(localities: Locality[]) {
    this.towns = new LocalityIndex(
      localities.filter(({ isDistrict }) => !isDistrict),
    );
    this.districts = new LocalityIndex(
      localities.filter(({ isDistrict }) => isDistrict),
    );
  }

  createTown(nodeId: number, locality: Locality): ImportedPlace {
    const { name, label, importance, isDistrict } = locality;
    const context = listDistinct([
      isDistrict ? this.towns.findNameAt(locality) : undefined,
    ]);
    return createPlace(
      {
        id: `node/${nodeId}`,
        kind: 'town',
        name,
        detail: [label, ...context].join(' · '),
        importance,
        context,
      },
      locality,
    );
  }

  createStreet(street: Street): ImportedPlace {
    const { wayId, name, importance, ref } = street;
    const aliases = ref?.split(';') ?? [];
    return createPlace(
      {
        id: `street/${wayId}`,
        kind: 'street',
        name,
        importance,
        aliases,
        context: this.listAreaNames(street),
      },
      street,
    );
  }

  createJunction(
    { nodeId, roadNames }: Junction,
    point: LatLon,
  ): ImportedPlace {
    const name = roadNames.join(' & ');
    const detail = this.listAreaNames(point).join(', ');
    // `context` omits the district, or the query "24th & Mission" would match every 24th Street junction in the Mission district.
    const context = listDistinct([this.towns.findNameAt(point)]);
    return createPlace(
      {
        id: `junction/${nodeId}/${name}`,
        kind: 'junction',
        name,
        detail,
        context,
      },
      point,
    );
  }

  createPostcode(name: string, point: LatLon): ImportedPlace {
    const aliases = [name.replace(' ', '')];
    return createPlace(
      {
        id: `postcode/${name}`,
        kind: 'postcode',
        name,
        importance: POSTCODE_IMPORTANCE,
        aliases,
        context: this.listAreaNames(point),
      },
      point,
    );
  }

  /** Returns two places when `tags` describe both a POI and a street address. */
  createPoiAndAddress(
    { type, id, tags = {} }: OsmElement,
    point: LatLon,
  ): ImportedPlace[] {
    const address = findStreetAddress(tags);
    const category = findPoiCategory(tags);
    const postcode = findPostcode(tags);
    const district = this.districts.findNameAt(point);
    const town = tags['addr:city'] ?? this.towns.findNameAt(point);
    const places: ImportedPlace[] = [];
    if (address) {
      const context = listDistinct([district, town, postcode]);
      places.push(
        createPlace(
          {
            id: `address/${type}/${id}`,
            kind: 'address',
            name: address,
            importance: ADDRESS_IMPORTANCE,
            context,
          },
          point,
        ),
      );
    }
    if (category && tags.name) {
      const location = listDistinct([address ?? district, town]).join(', ');
      const poi = {
        id: `${type}/${id}`,
        kind: 'poi' as const,
        name: tags.name,
        detail: listDistinct([category.label, location]).join(' · '),
        importance: category.importance,
        aliases: [...listAliases(tags), category.label],
        context: listDistinct([address, district, town, postcode]),
      };
      places.push(createPlace(poi, point));
    }
    return places;
  }

  private listAreaNames(point: LatLon): string[] {
    return listDistinct([
      this.districts.findNameAt(point),
      this.towns.findNameAt(point),
    ]);
  }
}

type PlaceFields = Pick<ImportedPlace, 'id' | 'kind' | 'name' | 'context'> &
  Partial<ImportedPlace>;

function createPlace(fields: PlaceFields, { lat, lon }: LatLon): ImportedPlace {
  return {
    detail: fields.context.join(', '),
    importance: 0,
    aliases: [],
    ...fields,
    lat,
    lon,
  };
}

function listDistinct(names: (string | null | undefined)[]): string[] {
  return [...new Set(names.filter((name): name is string => Boolean(name)))];
}
