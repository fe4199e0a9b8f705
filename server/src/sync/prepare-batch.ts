import { MAX_SYNC_BATCH_SIZE, MAX_SYNC_JSON_VALUE_COUNT } from '@rules/limits';
import {
  ApiError,
  createValidationError,
  type ErrorDto,
} from '../common/api-error';
import { assertJsonWithinLimits } from '../common/json-limits';
import { UUID_PATTERN } from '../common/wire-formats';
import type { PushResultDto } from './dto/sync.dto';

export type Preparation<Prepared> =
  { id: string; prepared: Prepared } | PushResultDto;

/** An `ApiError` loses its class between threads, so `PreparedBatch` carries its fields. */
export type PreparedBatch<Prepared> =
  | { preparations: Preparation<Prepared>[] }
  | { status: number; error: ErrorDto };

export function createRejection(id: string, error: unknown): PushResultDto {
  if (!(error instanceof ApiError)) throw error;
  return { id, outcome: 'rejected', code: error.code, message: error.message };
}

/**
 * Parses `body` and passes each element of its array `key` to `prepare`, whose `ApiError` rejects only
 * that record. `prepare` must return large values as strings, which are cheap to copy between threads.
 */
export function prepareBatch<Prepared>(
  body: Uint8Array,
  key: string,
  prepare: (record: unknown) => Prepared,
): PreparedBatch<Prepared> {
  try {
    return {
      preparations: parseRecords(body, key).map((record) =>
        prepareRecord(record, prepare),
      ),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.getStatus(), error: error.toDto() };
  }
}

function parseRecords(body: Uint8Array, key: string): unknown[] {
  assertJsonWithinLimits(body, MAX_SYNC_JSON_VALUE_COUNT);
  const records = (parseJson(body) as Record<string, unknown> | null)?.[key];
  if (Array.isArray(records) && records.length <= MAX_SYNC_BATCH_SIZE)
    return records;
  const message = `${key} must be an array of at most ${MAX_SYNC_BATCH_SIZE} records`;
  throw createValidationError(message, { [key]: message });
}

function parseJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new ApiError(400, 'malformed_request', 'The body is not valid JSON');
  }
}

function prepareRecord<Prepared>(
  record: unknown,
  prepare: (record: unknown) => Prepared,
): Preparation<Prepared> {
  const recordId = (record as { id?: unknown } | null)?.id;
  const id =
    typeof recordId === 'string' && UUID_PATTERN.test(recordId) ? recordId : '';
  try {
    return { id, prepared: prepare(record) };
  } catch (error) {
    return createRejection(id, error);
  }
}
