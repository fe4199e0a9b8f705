import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { Hotspot } from '@scoring';

import type { MapBounds } from '@/platform/map';
import { useListVisibleHotspotsQuery } from '@/store/endpoints/plan';

export interface VisibleHotspots {
  hotspots: Hotspot[];
  setBounds: (bounds: MapBounds) => void;
}

/** The heaviest hotspots within the map's bounds. */
export function useVisibleHotspots(isEnabled: boolean): VisibleHotspots {
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const { data = [] } = useListVisibleHotspotsQuery(
    isEnabled && bounds ? bounds : skipToken,
  );
  return { hotspots: isEnabled ? data : [], setBounds };
}
