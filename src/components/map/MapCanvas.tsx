import type { ReactElement } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { MapProps } from '@/platform/map';

/** Renders the `MapView` of `AppServices`, which each entry point supplies. */
export function MapCanvas(props: MapProps): ReactElement {
  const { MapView } = useServices();
  return <MapView {...props} />;
}
