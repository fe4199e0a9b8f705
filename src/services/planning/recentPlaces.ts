import type { AppServices } from '@/services/createServices';
import type { Place } from './RoutingService';
import type { UserValueKey } from '@/services/session/UserValueStore';

const MAX_RECENT_PLACE_COUNT = 8;

const RECENT_PLACES_KEY: UserValueKey<Place[]> = {
  name: 'recentPlaces',
  defaultValue: [],
};

type Dependencies = Pick<AppServices, 'changes' | 'userValues'>;

/** Newest first. */
export function listRecentPlaces({
  userValues,
}: Dependencies): Promise<Place[]> {
  return userValues.getValue(RECENT_PLACES_KEY);
}

export async function addRecentPlace(
  { changes, userValues }: Dependencies,
  place: Place,
): Promise<void> {
  // A place's id changes when the roads are imported again.
  const isOtherPlace = ({ name, detail }: Place): boolean =>
    name !== place.name || detail !== place.detail;
  await userValues.updateValue(RECENT_PLACES_KEY, (places) =>
    [place, ...places.filter(isOtherPlace)].slice(0, MAX_RECENT_PLACE_COUNT),
  );
  changes.publish('recentPlaces');
}

export async function clearRecentPlaces({
  changes,
  userValues,
}: Dependencies): Promise<void> {
  await userValues.setValue(RECENT_PLACES_KEY, []);
  changes.publish('recentPlaces');
}
