import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { Hotspot } from '@scoring';

import type { MapBounds } from '@/platform/map';
import { useListVisibleHotspotsQuery } from '@/store/endpoints/plan';

export interface VisibleHotspots {
  hotspots: Hotspot[];
  setBounds: (bounds: MapBounds) => void;
}

/** Returns the hotspots with the highest `weight` inside the bounds last passed to `setBounds`. */
export function useVisibleHotspots(isEnabled: boolean): VisibleHotspots {
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const { data = [] } = useListVisibleHotspotsQuery(
    isEnabled && bounds ? bounds : skipToken,
  );
  return { hotspots: isEnabled ? data : [], setBounds };
}
