export { createFitCamera } from '@/utils/createFitCamera';
export { MapCanvas } from './MapCanvas';
export {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
  createStopMarker,
} from './markers';
