import type { Type } from '@nestjs/common';
import { generateSchema } from '@nestjs/swagger';
import Ajv, { type SchemaObject } from 'ajv';
import { createValidationError } from '../common/api-error';
import { isTimestamp, UUID_PATTERN } from '../common/wire-formats';

const ajv = new Ajv({
  removeAdditional: 'all',
  strictTypes: false,
  keywords: ['components', 'example'],
  formats: { uuid: UUID_PATTERN, 'date-time': isTimestamp },
});

/** OpenAPI's `nullable` covers `enum` and `allOf` too, whereas Ajv's covers only `type`. */
function convertNullable(_key: string, value: SchemaObject | null): unknown {
  if (value?.nullable !== true) return value;
  return { if: { type: 'null' }, else: { ...value, nullable: undefined } };
}

/**
 * Compiles the OpenAPI schema of `dtoClass` into a function that drops unknown fields and
 * throws a 422 for an invalid record. A trip holds thousands of nested objects, on which
 * class-validator would block the event loop.
 */
export function createRecordParser<Dto>(
  dtoClass: Type<Dto>,
): (record: unknown) => Dto {
  const { schema, schemas } = generateSchema(dtoClass);
  const schemaJson = JSON.stringify(
    { ...schema, components: { schemas } },
    convertNullable,
  );
  const isValid = ajv.compile<Dto>(JSON.parse(schemaJson) as SchemaObject);
  return (record) => {
    if (isValid(record)) return record;
    throw createValidationError(
      ajv.errorsText(isValid.errors, { dataVar: 'record' }),
    );
  };
}
