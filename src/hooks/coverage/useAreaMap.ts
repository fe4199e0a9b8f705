import { useMemo } from 'react';

import type { RegionCode } from '@rules/regions';
import { convertPosition, getPolygonBounds } from '@scoring';

import type { MapCamera, MapPolygon } from '@/platform/map';
import { useFindOutlineQuery } from '@/store/endpoints/hotspots';
import { useTheme } from '@/theme';

/** `FILL_ALPHA` is the fill's opacity of about 18%, as two hexadecimal digits. */
const FILL_ALPHA = '2E';

/** Returns the map props that show the covered area of `regionCode`; null while loading. */
export function useAreaMap(
  regionCode: RegionCode,
): { camera: MapCamera; polygons: MapPolygon[] } | null {
  const { currentData: outline } = useFindOutlineQuery(regionCode);
  const color = useTheme().colors.primary.line;
  return useMemo(() => {
    if (!outline) return null;
    return {
      camera: { kind: 'fit', bounds: getPolygonBounds(outline) },
      polygons: outline.coordinates.map((rings, index) => ({
        id: `${regionCode}-${index}`,
        rings: rings.map((ring) => ring.map(convertPosition)),
        fillColor: `${color}${FILL_ALPHA}`,
        strokeColor: color,
      })),
    };
  }, [color, outline, regionCode]);
}
