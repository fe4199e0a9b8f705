import {
  moveStop,
  removeStop,
  reverseWaypoints,
  setWaypoint,
} from './editRouteRequest';

function createWaypoint(label) {
  return { label, lat: 38.5, lon: -121.5 };
}

const REQUEST = {
  origin: createWaypoint('O'),
  stops: ['A', 'B'].map(createWaypoint),
  destination: createWaypoint('D'),
  preferredPolyline: '??',
};
const NEW_WAYPOINT = createWaypoint('N');

function joinLabels({ origin, stops, destination }) {
  return [origin, ...stops, destination].map(({ label }) => label).join('');
}

const EDITS = [
  [
    'replaces the origin',
    'NABD',
    () => setWaypoint(REQUEST, { kind: 'origin' }, NEW_WAYPOINT),
  ],
  [
    'replaces stop 0',
    'ONBD',
    () => setWaypoint(REQUEST, { kind: 'stop', index: 0 }, NEW_WAYPOINT),
  ],
  [
    'appends a stop',
    'OABND',
    () => setWaypoint(REQUEST, { kind: 'stop', index: 2 }, NEW_WAYPOINT),
  ],
  ['removes stop 0', 'OBD', () => removeStop(REQUEST, 0)],
  ['moves stop 0 to index 1', 'OBAD', () => moveStop(REQUEST, 0, 1)],
  ['reverses all waypoints', 'DBAO', () => reverseWaypoints(REQUEST)],
];

it.each(EDITS)(
  '%s of OABD, giving %s',
  (_title, expectedLabels, editRequest) => {
    expect(joinLabels(editRequest())).toBe(expectedLabels);
  },
);

it.each(EDITS)(
  'omits preferredPolyline when it %s',
  (_title, _labels, editRequest) => {
    expect(editRequest().preferredPolyline).toBeUndefined();
  },
);
