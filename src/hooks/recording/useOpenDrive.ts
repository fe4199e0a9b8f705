import type { LiveDrive } from '@/services/recording/recorderStatus';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';

/** Returns the drive in the `recording` phase, or null. */
export function useOpenDrive(): LiveDrive | null {
  return useGetRecorderStatusQuery().data?.drive ?? null;
}
