import {
  getDistanceM,
  type LatLon,
  MATCH_RADIUS_M,
  type TrackPath,
} from '@scoring';

/** `MIN_SAMPLE_SPACING_M` exceeds the position error, so that samples advance along the road. */
const MIN_SAMPLE_SPACING_M = 40;
const MAX_CHUNK_SAMPLE_COUNT = 50;
/** `MAX_CHUNK_COUNT` bounds the Valhalla time of a trip; a longer trip is subsampled evenly. */
const MAX_CHUNK_COUNT = 20;

export interface MatchSample extends LatLon {
  /**
   * `stepM` is the distance from the previous sample of the chunk, and is 0 for the first sample.
   */
  stepM: number;
  /** `hasPass` is true when the step passes a hotspot, which proves that a road exists there. */
  hasPass: boolean;
}

/** Splits `path` into the chunks of map matching. No chunk spans one of `gaps`. */
export function listMatchChunks(
  { points, gaps }: TrackPath,
  passOffsetsM: number[],
): MatchSample[][] {
  const gapEndOffsetsM = new Set(gaps.map(({ endM }) => endM));
  const chunks: TrackPath['points'][] = [[points[0]]];
  for (const point of points) {
    const chunk = chunks[chunks.length - 1];
    if (gapEndOffsetsM.has(point.offsetM)) {
      chunks.push([point]);
    } else if (
      getDistanceM(chunk[chunk.length - 1], point) >= MIN_SAMPLE_SPACING_M
    ) {
      chunk.push(point);
      if (chunk.length === MAX_CHUNK_SAMPLE_COUNT) chunks.push([point]);
    }
  }

  const matchableChunks = chunks.filter((chunk) => chunk.length > 1);
  const stride = Math.ceil(matchableChunks.length / MAX_CHUNK_COUNT);
  return matchableChunks
    .filter((_chunk, index) => index % stride === 0)
    .map((chunk) =>
      chunk.map((point, index) => {
        const previous = chunk[Math.max(0, index - 1)];
        return {
          lat: point.lat,
          lon: point.lon,
          stepM: getDistanceM(previous, point),
          hasPass: passOffsetsM.some(
            (offsetM) =>
              offsetM >= previous.offsetM - MATCH_RADIUS_M &&
              offsetM <= point.offsetM + MATCH_RADIUS_M,
          ),
        };
      }),
    );
}
