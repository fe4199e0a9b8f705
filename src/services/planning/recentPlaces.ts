import type { AppServices } from '@/services/createServices';
import type { Place } from './RoutingService';
import type { UserValueKey } from '@/services/session/UserValueStore';

const MAX_RECENT_PLACE_COUNT = 8;

const RECENT_PLACES_KEY: UserValueKey<Place[]> = {
  name: 'recentPlaces',
  defaultValue: [],
};

type Dependencies = Pick<AppServices, 'changes' | 'userValues'>;

/** Returns the newest place first. A place stored by version 1.0 has no `category` or `area`. */
export async function listRecentPlaces({
  userValues,
}: Dependencies): Promise<Place[]> {
  const places = await userValues.getValue(RECENT_PLACES_KEY);
  return places.map((place) => ({
    ...place,
    category: place.category ?? null,
    area: place.area ?? null,
  }));
}

export async function addRecentPlace(
  { changes, userValues }: Dependencies,
  place: Place,
): Promise<void> {
  // `place.id` can change when the roads are imported again, so `name` and `detail` identify a place.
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
