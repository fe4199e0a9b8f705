import type { ApiSchemas } from '@/services/api/apiTypes';

export type Preferences = Pick<
  ApiSchemas['ProfileDto'],
  'trackingMode' | 'autoDetect' | 'units' | 'appearance'
>;

export type TrackingMode = Preferences['trackingMode'];
export type Units = Preferences['units'];

export const DEFAULT_PREFERENCES: Preferences = {
  trackingMode: 'balanced',
  autoDetect: true,
  units: 'miles',
  appearance: 'system',
};
