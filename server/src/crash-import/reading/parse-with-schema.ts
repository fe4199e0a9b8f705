import type { ZodType } from 'zod';

/** Throws an error that names the first invalid property. */
export function parseWithSchema<Value>(
  schema: ZodType<Value>,
  json: unknown,
): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
