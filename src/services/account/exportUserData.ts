import { format } from 'date-fns';

import type { AppServices } from '@/services/createServices';

/** Years of tracks take longer than the usual timeout to download. */
const EXPORT_TIMEOUT_MS = 5 * 60_000;

/** Shares one JSON file with what the server holds and what this phone holds. */
export async function exportUserData({
  api,
  clock,
  fileSharing,
  plans,
  quotes,
  trips,
  userValues,
}: AppServices): Promise<void> {
  const serverJson = await api.downloadText('/export', EXPORT_TIMEOUT_MS);
  const tripJsons = await trips.exportTrips();
  await fileSharing.shareJsonFile(
    `fairmile-export-${format(clock.getTime(), 'yyyy-MM-dd')}.json`,
    [
      '{"server":',
      serverJson,
      ',"phone":{"trips":[',
      ...tripJsons.map((json, index) => (index === 0 ? json : `,${json}`)),
      `],"savedPlans":${JSON.stringify(await plans.listPlans())}`,
      `,"quotes":${JSON.stringify(await quotes.getOverview())}`,
      `,"settings":${JSON.stringify(await userValues.exportValues())}}}`,
    ],
  );
}
