import type { Appearance, DistanceUnits, TrackingMode } from './account';

export interface SavedPlace {
  name: string;
  area: string;
  lat: number;
  lon: number;
}

/** The profile fields that the user edits. Each merges independently; see `mergeEdits`. */
export interface Preferences {
  trackingMode: TrackingMode;
  autoDetect: boolean;
  units: DistanceUnits;
  appearance: Appearance;
  homeRegion: string | null;
  homePlace: SavedPlace | null;
  workPlace: SavedPlace | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  trackingMode: 'balanced',
  autoDetect: true,
  units: 'miles',
  appearance: 'system',
  homeRegion: null,
  homePlace: null,
  workPlace: null,
};
