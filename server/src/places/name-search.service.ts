import { Injectable } from '@nestjs/common';

import {
  type Bounds,
  expandBounds,
  getBounds,
  isInBounds,
  type LatLon,
} from '@scoring';
import type { Place } from './place';
import { PlacesRepository } from './places.repository';
import {
  listPostcodeVariants,
  listQueryVariants,
  type QueryVariant,
} from './query/query-variants';
import { addPrefix, addSpellings } from './query/query-words';
import { buildNameQueries } from './query/term-queries';
import { isUnambiguous, LOCAL_RADIUS_M, rankPlaces } from './rank-places';
import { listSingleEdits } from './search-words';

/**
 * `CORRECTABLE_WORD_PATTERN` excludes numbers and words under 4 letters, for which one edit yields
 * too many other words.
 */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,24}$/;
/** `POSTCODE_RADIUS_M` covers a rural ZIP code area or UK postcode district. */
const POSTCODE_RADIUS_M = 10_000;

@Injectable()
export class NameSearchService {
  constructor(private readonly places: PlacesRepository) {}

  /**
   * Returns the ranked matches of the first variant of `text` that has any. `listCorrectedVariants`
   * is tried last.
   */
  async searchNames(text: string, near: LatLon | null): Promise<Place[]> {
    const variants = await this.resolvePostcode(listQueryVariants(text), near);
    const places = await this.findFirstMatches(variants, near);
    if (places.length > 0) return places;
    return this.findFirstMatches(
      await this.listCorrectedVariants(variants),
      near,
    );
  }

  private async findFirstMatches(
    variants: QueryVariant[],
    near: LatLon | null,
  ): Promise<Place[]> {
    for (const variant of variants) {
      const places = await this.findMatches(variant, near);
      if (places.length > 0) return places;
    }
    return [];
  }

  private async findMatches(
    { words, kind, bounds, postcode }: QueryVariant,
    userPosition: LatLon | null,
  ): Promise<Place[]> {
    const near =
      bounds && !(userPosition && isInBounds(userPosition, bounds))
        ? getCenter(bounds)
        : userPosition;
    const candidates = await this.places.findCandidates(
      buildNameQueries(words, kind),
      near,
      kind,
    );
    return (
      rankPlaces(candidates, words, near)
        .filter(({ place }) => !bounds || isInBounds(place, bounds))
        // A variant retains `postcode` only when `resolvePostcode` found no position for it; the
        // town in the query must then match.
        .filter(({ match }) => !postcode || match.hasLocality)
        .filter(
          (result) =>
            result.distanceM <= LOCAL_RADIUS_M || isUnambiguous(result),
        )
        .map(({ place }) => place)
    );
  }

  /**
   * Replaces the `postcode` of each variant with `bounds` around it, if `places` has that postcode
   * or its district.
   */
  private async resolvePostcode(
    variants: QueryVariant[],
    near: LatLon | null,
  ): Promise<QueryVariant[]> {
    const postcode = variants.find((variant) => variant.postcode)?.postcode;
    if (!postcode) return variants;
    const [place] = await this.findFirstMatches(
      listPostcodeVariants(postcode),
      near,
    );
    if (!place) return variants;
    const bounds = expandBounds(getBounds([place]), POSTCODE_RADIUS_M);
    return variants.map((variant) =>
      variant.postcode ? { ...variant, bounds, postcode: undefined } : variant,
    );
  }

  /**
   * Adds to each word of `variants` a prefix spelling, and the indexed words at edit distance 1.
   */
  private async listCorrectedVariants(
    variants: QueryVariant[],
  ): Promise<QueryVariant[]> {
    const nameVariants = variants.filter(({ isExactOnly }) => !isExactOnly);
    const editsByWord = new Map(
      nameVariants
        .flatMap(({ words }) => words.map(({ text }) => text))
        .filter((text) => CORRECTABLE_WORD_PATTERN.test(text))
        .map((text) => [text, listSingleEdits(text)]),
    );
    const knownWords = await this.places.filterKnownWords(
      [...editsByWord.values()].flat(),
    );
    return nameVariants.map((variant) => ({
      ...variant,
      words: variant.words.map((word) => {
        const corrections = (editsByWord.get(word.text) ?? []).filter((edit) =>
          knownWords.has(edit),
        );
        return addPrefix(addSpellings(word, corrections, 'correction'));
      }),
    }));
  }
}

function getCenter({ west, south, east, north }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
