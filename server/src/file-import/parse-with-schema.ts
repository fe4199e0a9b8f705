import type { ZodType } from 'zod';

/** Parses `json`, or throws an error with the path and message of the first zod issue. */
export function parseWithSchema<Value>(
  schema: ZodType<Value>,
  json: unknown,
): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
