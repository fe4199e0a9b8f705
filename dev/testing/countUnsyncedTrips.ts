import type { AppServices } from '@/services/createServices';

export async function countUnsyncedTrips({
  trips,
}: AppServices): Promise<number> {
  const allTrips = await trips.listTrips({ limit: Number.MAX_SAFE_INTEGER });
  return allTrips.filter(({ syncState }) => syncState === 'local').length;
}
