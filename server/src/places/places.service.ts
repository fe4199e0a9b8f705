import { Injectable } from '@nestjs/common';

import type { Dialect } from '@rules/dialects';
import { getDistanceM, type LatLon } from '@scoring';
import { getCategoryGroup, getCategoryLabel } from './categories/categories';
import type { PlaceDto } from './dto/place.dto';
import { NameSearchService } from './name-search.service';
import type { Place } from './place';
import { PlacesRepository } from './places.repository';
import { type CategoryQuery, parseCategoryQuery } from './query/category-query';
import { cleanQuery } from './query/clean-query';
import { parseCoordinates } from './query/parse-coordinates';
import { buildCategoryQueries } from './query/term-queries';
import { LOCAL_RADIUS_M, selectResults } from './rank-places';

const MAX_ADDRESS_DISTANCE_M = 250;
const COORDINATE_DECIMAL_COUNT = 5;
/** The results after `MAX_CATEGORY_RESULT_COUNT` are name matches, such as Park Street for "park". */
const MAX_CATEGORY_RESULT_COUNT = 7;

@Injectable()
export class PlacesService {
  constructor(
    private readonly places: PlacesRepository,
    private readonly names: NameSearchService,
  ) {}

  async searchPlaces(
    text: string,
    near: LatLon | null,
    dialect: Dialect,
  ): Promise<PlaceDto[]> {
    const point = parseCoordinates(text.trim());
    if (point) return [await this.describePoint(point)];
    const places = await this.findPlaces(cleanQuery(text), near);
    return selectResults(places).map((place) => toPlaceDto(place, dialect));
  }

  /** Returns the nearest address or junction within `MAX_ADDRESS_DISTANCE_M` of `point`. */
  async findNearestAddress(point: LatLon): Promise<PlaceDto | null> {
    const [place] = sortByDistance(
      await this.places.listNearestAddresses(point),
      point,
      MAX_ADDRESS_DISTANCE_M,
    );
    return place ? toPlaceDto(place, 'en-US') : null;
  }

  private async describePoint(point: LatLon): Promise<PlaceDto> {
    const name = [point.lat, point.lon]
      .map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(', ');
    const address = await this.findNearestAddress(point);
    const detail = address ? `Near ${address.name}` : '';
    return {
      id: `point/${name}`,
      kind: 'point',
      name,
      detail,
      area: address?.area ?? null,
      category: null,
      ...point,
    };
  }

  private async findPlaces(
    text: string,
    near: LatLon | null,
  ): Promise<Place[]> {
    const categoryQuery = parseCategoryQuery(text);
    const [nameMatches, categoryMatches] = await Promise.all([
      this.names.searchNames(text, near),
      categoryQuery?.isExplicit ? this.searchCategory(categoryQuery, near) : [],
    ]);
    const places = [
      ...selectResults(categoryMatches).slice(0, MAX_CATEGORY_RESULT_COUNT),
      ...nameMatches,
    ];
    const hasFallback =
      places.length === 0 && categoryQuery && !categoryQuery.isExplicit;
    return hasFallback ? this.searchCategory(categoryQuery, near) : places;
  }

  /** Returns the places that have one of `tags`, nearest first. */
  private async searchCategory(
    { tags, anchorText }: CategoryQuery,
    near: LatLon | null,
  ): Promise<Place[]> {
    const [center] = anchorText
      ? await this.names.searchNames(anchorText, near)
      : [near];
    if (!center) return [];
    const candidates = await this.places.findCandidates(
      buildCategoryQueries(tags),
      center,
    );
    return sortByDistance(candidates, center, LOCAL_RADIUS_M);
  }
}

function sortByDistance(
  places: Place[],
  center: LatLon,
  maxDistanceM: number,
): Place[] {
  return places
    .filter((place) => getDistanceM(place, center) <= maxDistanceM)
    .sort(
      (left, right) => getDistanceM(left, center) - getDistanceM(right, center),
    );
}

function toPlaceDto(
  { id, kind, name, category, area, detail, lat, lon }: Place,
  dialect: Dialect,
): PlaceDto {
  const label = category ? getCategoryLabel(category, dialect) : '';
  return {
    id,
    kind,
    name: name || label,
    detail: [name && label, detail].filter(Boolean).join(' · '),
    area,
    category: category ? getCategoryGroup(category) : null,
    lat,
    lon,
  };
}
