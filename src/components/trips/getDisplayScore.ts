import type { Trip } from '@/services/trips/Trip';

/** Returns null unless `status` is `scored`; an excluded trip retains its `score`. */
export function getDisplayScore({ status, score }: Trip): number | null {
  return status === 'scored' ? score : null;
}
