import { z, type ZodType } from 'zod';

import openApiDocument from '@openapi';

type JsonSchema = z.core.JSONSchema.JSONSchema;

interface OpenApiShapes {
  paths: Record<
    string,
    Record<
      string,
      {
        responses: Record<
          string,
          { content?: { 'application/json'?: { schema: JsonSchema } } }
        >;
      }
    >
  >;
  components: { schemas: Record<string, JsonSchema> };
}

/**
 * `VALUE_KEYWORDS` are not checked, so that a response may contain newer enum members, and records
 * stored under earlier limits.
 */
const VALUE_KEYWORDS = [
  'enum',
  'format',
  'pattern',
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
];

const schemasByRoute = new Map<string, ZodType>();
let shapes: OpenApiShapes | undefined;

function convertEntry(key: string, value: unknown): unknown {
  // When `value` is an object, `key` is a property name and not a schema keyword.
  const isKeyword = typeof value !== 'object' || Array.isArray(value);
  if (isKeyword && VALUE_KEYWORDS.includes(key)) return undefined;
  // `z.fromJSONSchema` resolves references only in `definitions`.
  return key === '$ref'
    ? String(value).replace('components/schemas', 'definitions')
    : value;
}

function createResponseSchema(method: string, path: string): ZodType {
  shapes ??= JSON.parse(
    JSON.stringify(openApiDocument, convertEntry),
  ) as OpenApiShapes;
  const { responses } = shapes.paths[path][method];
  const status = Object.keys(responses).find((code) => code.startsWith('2'));
  const schema = responses[status ?? '']?.content?.['application/json']?.schema;
  if (!schema) return z.literal('');
  return z.fromJSONSchema(
    { ...schema, definitions: shapes.components.schemas },
    { defaultTarget: 'openapi-3.0' },
  );
}

/**
 * Returns the schema of the types and required fields of the success response of `method` and
 * `path` in server/openapi.json.
 */
export function getResponseSchema(method: string, path: string): ZodType {
  const route = `${method} ${path}`;
  const schema =
    schemasByRoute.get(route) ?? createResponseSchema(method, path);
  schemasByRoute.set(route, schema);
  return schema;
}
