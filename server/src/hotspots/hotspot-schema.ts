import { z } from 'zod';
import { PATTERN_KINDS } from '@scoring';

const MAX_CRASH_COUNT = 1_000_000;
const MAX_PERIOD_YEARS = 100;
const MAX_TEXT_LENGTH = 200;

/** `text` excludes NUL and unpaired surrogates, which PostgreSQL's `text` type rejects. */
const text = z
  .string()
  .min(1)
  .max(MAX_TEXT_LENGTH)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters');
const crashCount = z.int().min(0).max(MAX_CRASH_COUNT);

/**
 * `HOTSPOT_SCHEMA` validates a hotspot in an input file of `import-hotspots`, `score-route` or
 * `replay-track`.
 */
export const HOTSPOT_SCHEMA = z.object({
  id: text,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  fatal: crashCount,
  serious: crashCount,
  slight: crashCount,
  periodYears: z.int().min(1).max(MAX_PERIOD_YEARS),
  roadNames: z.array(text).default([]),
  patterns: z
    .array(
      z.object({
        kind: z.enum(PATTERN_KINDS),
        crashCount: crashCount.min(1),
        shareRatio: z.number().min(1),
      }),
    )
    .max(PATTERN_KINDS.length)
    .optional(),
  motorwayAxisDeg: z.int().min(0).max(179).optional(),
});
