import type { LatLon } from '@scoring';
import type { ImportedPlace } from '../../places/place';
import type { OsmElement, OsmTags } from '../osm/osm-element';
import type { Junction } from './junction-finder';
import { CITY_CATEGORY, type Locality, LocalityIndex } from './locality-index';
import {
  listInitials,
  listTagAliases,
  listTownVariants,
} from './place-aliases';
import {
  findPoi,
  findPostcode,
  findStreetAddress,
  type Poi,
} from './place-tags';
import type { Street } from './street-collector';

const ADDRESS_IMPORTANCE = 0.2;
const POSTCODE_IMPORTANCE = 0.4;
const MIN_IMPORTANCE_FOR_INITIALS = 0.3;
/** A query can name any of the `MAX_CONTEXT_DISTRICT_COUNT` nearest districts, because their boundaries are unknown. */
const MAX_CONTEXT_DISTRICT_COUNT = 3;

interface PlaceLocation {
  district?: string;
  town?: string;
  /** `towns` holds the localities that a query can name as the town of the place. */
  towns: Locality[];
  townNames: string[];
  districtNames: string[];
}

type PlaceFields = Pick<ImportedPlace, 'id' | 'kind' | 'name'> &
  Partial<ImportedPlace>;

/** Creates an `ImportedPlace` for each kind of OSM feature, with the district and town at its position. */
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
    const { name, aliases, category, importance, isDistrict } = locality;
    const location = this.findLocation(locality);
    return createPlace(locality, location, {
      id: `node/${nodeId}`,
      kind: 'town',
      name,
      aliases,
      category,
      importance,
      area: name,
      detail: (isDistrict && location.town) || '',
      context: location.townNames,
    });
  }

  createStreet(street: Street): ImportedPlace {
    const { wayId, name, importance, refs } = street;
    return createPlace(street, this.findLocation(street), {
      id: `street/${wayId}`,
      kind: 'street',
      name,
      importance,
      aliases: refs,
    });
  }

  createJunction(
    { nodeId, roadNames }: Junction,
    point: LatLon,
  ): ImportedPlace {
    const name = roadNames.join(' & ');
    const location = this.findLocation(point);
    return createPlace(point, location, {
      id: `junction/${nodeId}/${name}`,
      kind: 'junction',
      name,
      // With `districtNames`, "24th & Mission" would match every junction of 24th Street in the Mission district.
      context: location.townNames,
    });
  }

  createPostcode(name: string, point: LatLon): ImportedPlace {
    return createPlace(point, this.findLocation(point), {
      id: `postcode/${name}`,
      kind: 'postcode',
      name,
      importance: POSTCODE_IMPORTANCE,
    });
  }

  /** Returns a POI place and an address place when `tags` describes both. */
  createPoiAndAddress(
    { type, id, tags = {} }: OsmElement,
    point: LatLon,
  ): ImportedPlace[] {
    const address = findStreetAddress(tags);
    const poi = findPoi(tags);
    const postcode = findPostcode(tags);
    const location = this.findLocation(point, tags['addr:city']);
    const { district, town, districtNames, townNames } = location;
    const context = listDistinct([...districtNames, ...townNames, postcode]);
    const places: PlaceFields[] = [];
    if (address) {
      places.push({
        id: `address/${type}/${id}`,
        kind: 'address',
        name: address,
        importance: ADDRESS_IMPORTANCE,
        detail: listDistinct([district, town, postcode]).join(', '),
        context,
      });
    }
    if (poi) {
      places.push({
        ...poi,
        id: `${type}/${id}`,
        kind: 'poi',
        aliases: listPoiAliases(poi, tags, location.towns),
        detail: listDistinct([address ?? district, town]).join(', '),
        context: listDistinct([
          ...context,
          address ?? tags['addr:street'],
          tags.network,
        ]),
      });
    }
    return places.map((fields) => createPlace(point, location, fields));
  }

  /**
   * `postalTown` is the value of `addr:city`. When `postalTown` is set, a nearby city with a
   * different name is excluded.
   */
  private findLocation(point: LatLon, postalTown?: string): PlaceLocation {
    const nearbyTowns = this.towns.listLocalitiesAt(point);
    const nearestCity = nearbyTowns.find(
      ({ category }) => category === CITY_CATEGORY,
    );
    const towns = nearbyTowns.filter((town, index) =>
      postalTown
        ? town.name === postalTown || (index === 0 && town !== nearestCity)
        : index === 0 || town === nearestCity,
    );
    const districts = this.districts
      .listLocalitiesAt(point)
      .slice(0, MAX_CONTEXT_DISTRICT_COUNT);
    return {
      district: districts[0]?.name,
      town: postalTown ?? towns[0]?.name,
      towns,
      townNames: listDistinct([
        postalTown,
        ...towns.flatMap(({ name, aliases }) => [name, ...aliases]),
      ]),
      districtNames: districts.map(({ name }) => name),
    };
  }
}

function listPoiAliases(
  { name, importance }: Poi,
  tags: OsmTags,
  towns: Locality[],
): string[] {
  const names = [name, ...listTagAliases(tags)];
  const hasInitials =
    importance >= MIN_IMPORTANCE_FOR_INITIALS || Boolean(tags.brand);
  return listDistinct([
    ...names,
    ...towns.flatMap((town) =>
      names.flatMap((text) => listTownVariants(text, town)),
    ),
    // Two initials are ambiguous, so 3 are required unless `name` contains "&" or "and".
    ...(hasInitials ? listInitials(name, / (&|and) /.test(name) ? 2 : 3) : []),
  ]).filter((alias) => alias !== name);
}

function createPlace(
  { lat, lon }: LatLon,
  location: PlaceLocation,
  fields: PlaceFields,
): ImportedPlace {
  const { district, town, districtNames, townNames } = location;
  return {
    aliases: [],
    category: null,
    categoryTags: [],
    area: district ?? town ?? null,
    detail: listDistinct([district, town]).join(', '),
    context: [...districtNames, ...townNames],
    importance: 0,
    ...fields,
    lat,
    lon,
  };
}

function listDistinct(names: (string | null | undefined)[]): string[] {
  return [...new Set(names.filter((name): name is string => Boolean(name)))];
}
