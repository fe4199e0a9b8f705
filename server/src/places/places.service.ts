import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import type { LatLon } from '@scoring';
import type { PlaceDto } from './dto/place.dto';
import { listQueryVariants } from './parse-query';
import { PlacesRepository } from './places.repository';
import { rankPlaces } from './rank-places';
import { buildPlaceQueries, type QueryWord } from './search-terms';
import { listSingleEdits } from './search-words';

/** Shorter words and numbers have too many neighbours at one edit. */
const CORRECTABLE_WORD = /^[a-z]{4,24}$/;
const SHORTENABLE_WORD = /^\p{L}{3,}$/u;

@Injectable()
export class PlacesService {
  constructor(private readonly places: PlacesRepository) {}

  async searchPlaces(text: string, near: LatLon | null): Promise<PlaceDto[]> {
    for (const words of listQueryVariants(text)) {
      const exactResults = await this.findPlaces(words, near);
      if (exactResults.length > 0) return exactResults;
      const correctedWords = await this.addCorrections(words);
      if (isDeepStrictEqual(correctedWords, words)) continue;
      const correctedResults = await this.findPlaces(correctedWords, near);
      if (correctedResults.length > 0) return correctedResults;
    }
    return [];
  }

  private async findPlaces(
    words: QueryWord[],
    near: LatLon | null,
  ): Promise<PlaceDto[]> {
    const candidates = await this.places.findCandidates(
      buildPlaceQueries(words),
      near,
    );
    return rankPlaces(candidates, words, near);
  }

  /** Lets each word have one typo, and a word that the map does not know be cut short. */
  private async addCorrections(words: QueryWord[]): Promise<QueryWord[]> {
    const typedWords = words.map(({ spellings }) => spellings[0]);
    const edits = typedWords.map((word) =>
      CORRECTABLE_WORD.test(word) ? listSingleEdits(word) : [],
    );
    const knownWords = await this.places.filterKnownWords([
      ...typedWords,
      ...edits.flat(),
    ]);
    return typedWords.map((word, index) => ({
      spellings: [
        ...words[index].spellings,
        ...edits[index].filter((edit) => knownWords.has(edit)),
      ],
      isPrefix:
        words[index].isPrefix ||
        (SHORTENABLE_WORD.test(word) && !knownWords.has(word)),
    }));
  }
}
