import { z } from 'zod';
import { DATE_ORDERS } from '../../file-import/parse-date';
import { INJURY_LEVELS } from '../crash';
import { parseWithSchema } from '../../file-import/parse-with-schema';
import { CRASH_COLUMNS, type CrashFormat } from './crash-format';

const text = z.string().trim().min(1);

/** Converts a scalar to a one-element array, and numbers to strings. */
const textList = z.preprocess(
  (value) =>
    [value]
      .flat()
      .map((item) => (typeof item === 'number' ? String(item) : item)),
  z.array(text).min(1),
);

const MAPPING_SCHEMA = z
  .strictObject({
    sourceName: text,
    attribution: text,
    columns: z.partialRecord(z.enum(CRASH_COLUMNS), textList),
    dateOrder: z.enum(DATE_ORDERS).optional(),
    severityCodes: z.partialRecord(z.enum(INJURY_LEVELS), textList).optional(),
    injuryColumns: z
      .strictObject({ id: textList, severity: textList })
      .optional(),
    idRepeatsAcrossYears: z.boolean().optional(),
    includesMotorways: z.boolean().optional(),
    missingValues: z.array(text).optional(),
    missingLatitudes: z.array(z.number()).optional(),
    missingLongitudes: z.array(z.number()).optional(),
  })
  .refine(
    ({ columns }) => columns.latitude && columns.longitude,
    'columns must name latitude and longitude',
  )
  .refine(
    ({ columns }) => columns.date ?? columns.year,
    'columns must name date or year',
  )
  .refine(
    ({ columns, injuryColumns }) =>
      columns.severity ?? columns.killedCount ?? injuryColumns,
    'columns must name severity or killedCount, unless injuryColumns is set',
  )
  .refine(
    ({ columns, injuryColumns, severityCodes }) =>
      Boolean(columns.severity ?? injuryColumns) === Boolean(severityCodes),
    'severityCodes must be set exactly when a severity column is named',
  )
  .refine(
    ({ columns, injuryColumns, idRepeatsAcrossYears }) =>
      !injuryColumns || (columns.id && !idRepeatsAcrossYears),
    'injuryColumns needs an id column that is unique across years',
  )
  .refine(({ severityCodes = {} }) => {
    const codes = Object.values(severityCodes)
      .flat()
      .map((code) => code.toLowerCase());
    return new Set(codes).size === codes.length;
  }, 'severityCodes must list each code once');

export function parseMapping(json: unknown): CrashFormat {
  return parseWithSchema(MAPPING_SCHEMA, json);
}
