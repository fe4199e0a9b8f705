export { createFitCamera } from './createFitCamera';
export { MapCanvas } from './MapCanvas';
export {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
} from './markers';
