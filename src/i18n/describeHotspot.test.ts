import { formatRoadName } from './describeHotspot';

it.each([
  ['Market Street', 'Market St'],
  ['Edgewood Avenue Northeast', 'Edgewood Ave NE'],
  ['Bond Street South', 'Bond St S'],
  ['Temple Gate', 'Temple Gate'],
  ['I 280 North', 'I 280 North'],
])('formats the road name %s as %s', (roadName, expectedText) => {
  expect(formatRoadName(roadName)).toBe(expectedText);
});
