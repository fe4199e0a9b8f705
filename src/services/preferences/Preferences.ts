import type { Appearance, DistanceUnits, TrackingMode } from '@rules/account';

export interface Preferences {
  trackingMode: TrackingMode;
  autoDetect: boolean;
  units: DistanceUnits;
  appearance: Appearance;
}

export const DEFAULT_PREFERENCES: Preferences = {
  trackingMode: 'balanced',
  autoDetect: true,
  units: 'miles',
  appearance: 'system',
};
