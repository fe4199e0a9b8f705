import type { Appearance, DistanceUnits, TrackingMode } from './account';
import type { AvoidableFeature } from './avoidances';

export interface SavedPlace {
  name: string;
  area: string;
  lat: number;
  lon: number;
}

/**
 * `Preferences` holds the profile fields that the user edits. `mergeEdits` merges each field
 * independently.
 */
export interface Preferences {
  trackingMode: TrackingMode;
  autoDetect: boolean;
  units: DistanceUnits;
  appearance: Appearance;
  homeRegion: string | null;
  homePlace: SavedPlace | null;
  workPlace: SavedPlace | null;
  routeAvoidances: AvoidableFeature[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  trackingMode: 'balanced',
  autoDetect: true,
  units: 'miles',
  appearance: 'system',
  homeRegion: null,
  homePlace: null,
  workPlace: null,
  routeAvoidances: [],
};
