export { MapCanvas } from './MapCanvas';
export {
  createDestinationMarker,
  createHotspotBadgeMarker,
  createHotspotMarker,
  createOriginMarker,
  createStopMarker,
} from './markers';
