import { z } from 'zod';
import { PATTERN_KINDS } from '@scoring';
import {
  MAPPING_LIST_SCHEMA as textList,
  MAPPING_TEXT_SCHEMA as text,
} from '../../file-import/load-format';
import { DATE_ORDERS } from '../../file-import/parse-date';
import { INJURY_LEVELS } from '../crash';
import { CRASH_COLUMNS } from './crash-format';

const patternCondition = z
  .record(text, textList)
  .refine(
    (condition) => Object.keys(condition).length > 0,
    'must name a column',
  );
const patternRules = z.partialRecord(
  z.enum(PATTERN_KINDS),
  z.preprocess((value) => [value].flat(), z.array(patternCondition).min(1)),
);
const detailFormat = z.strictObject({ id: textList, patterns: patternRules });

export const MAPPING_SCHEMA = z
  .strictObject({
    sourceName: text,
    attribution: text,
    columns: z.partialRecord(z.enum(CRASH_COLUMNS), textList),
    dateOrder: z.enum(DATE_ORDERS).optional(),
    severityCodes: z.partialRecord(z.enum(INJURY_LEVELS), textList).optional(),
    injuryColumns: z
      .strictObject({ id: textList, severity: textList })
      .optional(),
    patterns: patternRules.optional(),
    casualties: detailFormat.optional(),
    vehicles: detailFormat.optional(),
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
    ({ columns, injuryColumns, casualties, vehicles, idRepeatsAcrossYears }) =>
      !(injuryColumns ?? casualties ?? vehicles) ||
      (columns.id && !idRepeatsAcrossYears),
    'injuryColumns, casualties and vehicles need an id column that is unique across years',
  )
  .refine(({ severityCodes = {} }) => {
    const codes = Object.values(severityCodes)
      .flat()
      .map((code) => code.toLowerCase());
    return new Set(codes).size === codes.length;
  }, 'severityCodes must list each code once');
