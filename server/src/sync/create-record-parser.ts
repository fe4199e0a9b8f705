import type { Type } from '@nestjs/common';
import { generateSchema } from '@nestjs/swagger';
import { z, type ZodType } from 'zod';
import { createValidationError } from '../common/api-error';
import { isTimestamp, UUID_PATTERN } from '../common/wire-formats';

/** `OpenApiSchema` holds the OpenAPI keywords that `convertSchema` enforces. */
interface OpenApiSchema {
  $ref?: string;
  allOf?: OpenApiSchema[];
  type?: string;
  nullable?: boolean;
  enum?: (string | number)[];
  properties?: Record<string, OpenApiSchema>;
  required?: string[];
  items?: OpenApiSchema;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  format?: string;
}

type Components = Record<string, OpenApiSchema>;

/**
 * Converts the OpenAPI schema of `dtoClass` to a function that strips unknown fields and throws a
 * 422 for an invalid record. class-validator would block the event loop on the thousands of nested
 * objects in a trip, and `z.fromJSONSchema` cannot strip fields.
 */
export function createRecordParser<Dto>(
  dtoClass: Type<Dto>,
): (record: unknown) => Dto {
  const { schema, schemas } = generateSchema(dtoClass);
  const recordSchema = convertSchema(
    schema as OpenApiSchema,
    schemas as Components,
  );
  return (record) => {
    const result = recordSchema.safeParse(record);
    if (result.success) return result.data as Dto;
    const [{ path, message }] = result.error.issues;
    throw createValidationError(`${['record', ...path].join('/')}: ${message}`);
  };
}

function convertSchema(schema: OpenApiSchema, components: Components): ZodType {
  if (schema.nullable)
    return convertSchema({ ...schema, nullable: false }, components).nullable();
  if (schema.allOf) return convertSchema(schema.allOf[0], components);
  if (schema.$ref)
    return convertSchema(
      components[schema.$ref.split('/').at(-1)!],
      components,
    );
  if (schema.enum) return z.literal(schema.enum);

  switch (schema.type) {
    case 'object':
      return convertObject(schema, components);
    case 'array':
      // `pipe` checks the length before any element is validated.
      return z
        .array(z.unknown())
        .min(schema.minItems ?? 0)
        .max(schema.maxItems ?? Infinity)
        .pipe(z.array(convertSchema(schema.items!, components)));
    case 'string':
      return convertString(schema);
    case 'integer':
    case 'number':
      return (schema.type === 'integer' ? z.int() : z.number())
        .min(schema.minimum ?? -Infinity)
        .max(schema.maximum ?? Infinity);
    case 'boolean':
      return z.boolean();
    default:
      throw new TypeError(`Unsupported OpenAPI type: ${schema.type}`);
  }
}

function convertObject(
  { properties = {}, required = [] }: OpenApiSchema,
  components: Components,
): ZodType {
  const fields = Object.entries(properties).map(([name, property]) => {
    const field = convertSchema(property, components);
    return [name, required.includes(name) ? field : field.optional()] as const;
  });
  return z.object(Object.fromEntries(fields));
}

function convertString({
  minLength = 0,
  maxLength = Infinity,
  pattern,
  format,
}: OpenApiSchema): ZodType {
  const text = z.string().min(minLength).max(maxLength);
  if (format === 'uuid') return text.regex(UUID_PATTERN, 'must be a UUID');
  if (format === 'date-time')
    return text.refine(isTimestamp, 'must be an ISO 8601 timestamp');
  return pattern ? text.regex(new RegExp(pattern, 'u')) : text;
}
