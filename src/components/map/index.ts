export { MapCanvas } from './MapCanvas';
export {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
  createStopMarker,
} from './markers';
