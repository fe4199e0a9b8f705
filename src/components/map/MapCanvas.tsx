import type { ReactElement } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { MapProps } from '@/platform/map';

/** The map that the entry point supplied. */
export function MapCanvas(props: MapProps): ReactElement {
  const { MapView } = useServices();
  return <MapView {...props} />;
}
