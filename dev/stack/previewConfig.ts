import type { MapPadding } from '@/platform/map';
import type { LatLon } from '@scoring';

import { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import { DEV_PORTS } from './devPorts';

export interface PreviewConfig {
  apiUrl: string;
  basemapUrl: string;
  insurerControlUrl: string;
  /** `startPosition` is the initial position of the fake location service. */
  startPosition: LatLon;
  isPanelVisible: boolean;
  fontScale: number;
  safeAreaInsets: MapPadding;
}

declare global {
  /** An end-to-end test sets `previewConfigOverrides` before the page loads. */
  var previewConfigOverrides: Partial<PreviewConfig> | undefined;
}

function readStartPosition(): LatLon {
  const json = process.env.EXPO_PUBLIC_START_POSITION;
  const { lat, lon } = json ? (JSON.parse(json) as LatLon) : SAMPLE_PLACES.home;
  return { lat, lon };
}

export function readPreviewConfig(): PreviewConfig {
  return {
    apiUrl: `http://127.0.0.1:${DEV_PORTS.api}`,
    basemapUrl: `http://127.0.0.1:${DEV_PORTS.basemap}`,
    insurerControlUrl: `http://127.0.0.1:${DEV_PORTS.insurerControl}`,
    startPosition: readStartPosition(),
    isPanelVisible: true,
    fontScale: 1,
    safeAreaInsets: { top: 0, right: 0, bottom: 0, left: 0 },
    ...globalThis.previewConfigOverrides,
  };
}
