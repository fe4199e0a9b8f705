import type { RoadClass } from '../road-route';

/**
 * `FlowClass` has a separate `ramp` value, because Valhalla's `RoadClass` of a ramp depends on the
 * roads that the ramp joins.
 */
export type FlowClass = RoadClass | 'ramp';

export type ClassValues = Record<FlowClass, number>;

/**
 * `DEFAULT_FLOWS` holds the vehicles per day, in both directions, on a road without a traffic
 * count.
 */
export const DEFAULT_FLOWS: ClassValues = {
  motorway: 90_000,
  trunk: 32_000,
  primary: 16_000,
  secondary: 12_000,
  tertiary: 8_800,
  unclassified: 3_000,
  residential: 2_000,
  service: 500,
  ramp: 20_000,
};

/**
 * `REFERENCE_RATES` holds the crash weight per million vehicle-km in London. `estimateClassRates`
 * uses the ratios between these rates as its prior.
 */
export const REFERENCE_RATES: ClassValues = {
  motorway: 0.08,
  trunk: 0.8,
  primary: 1.4,
  secondary: 1.1,
  tertiary: 0.85,
  unclassified: 0.9,
  residential: 0.9,
  service: 0.9,
  ramp: 0.4,
};

const FLOW_CLASSES = Object.keys(DEFAULT_FLOWS) as FlowClass[];

export function getFlowClass(edge: {
  roadClass: RoadClass;
  isRamp: boolean;
}): FlowClass {
  return edge.isRamp ? 'ramp' : edge.roadClass;
}

/** Converts the OSM `highway` value to a `FlowClass`. */
export function parseFlowClass(highway: string): FlowClass {
  if (highway.endsWith('_link')) return 'ramp';
  return FLOW_CLASSES.find((name) => name === highway) ?? 'residential';
}

export function createClassValues(
  getValue: (flowClass: FlowClass) => number,
): ClassValues {
  return Object.fromEntries(
    FLOW_CLASSES.map((flowClass) => [flowClass, getValue(flowClass)]),
  ) as ClassValues;
}

export function sumClassValues(
  getValue: (flowClass: FlowClass) => number,
): number {
  return FLOW_CLASSES.reduce((sum, flowClass) => sum + getValue(flowClass), 0);
}
