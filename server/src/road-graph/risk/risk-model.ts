/**
 * Estimates the crash weight per million vehicles of each edge by empirical Bayes. A site, which is
 * a circle of `MATCH_RADIUS_M`, expects `priorCount` crashes from its flow and its class's rate:
 *
 *     rate = classRate × (PRIOR_STRENGTH + crashCount) / (PRIOR_STRENGTH + priorCount)
 *
 * The `PRIOR_STRENGTH` term of the numerator applies along every edge, and the `crashCount` term
 * at hotspots. Every crash has the region's mean weight, because a site's crash count predicts
 * its later weight better than its own weight does.
 */
import {
  getCrashCount,
  getCrashesPerYear,
  type Hotspot,
  MATCH_RADIUS_M,
  METERS_PER_KM,
} from '@scoring';
import type { CrashSite, FlowEdge } from './crash-sites';
import {
  type ClassValues,
  createClassValues,
  REFERENCE_RATES,
  sumClassValues,
} from './flow-classes';
import type { RegionScan } from './scan-region';

/** `PRIOR_STRENGTH` is the shape parameter of the gamma prior of a site's rate. */
const PRIOR_STRENGTH = 0.15;

/**
 * `CLASS_PRIOR_CRASH_COUNT` is the number of crashes at which a class's own rate and its
 * `REFERENCE_RATES` prior weigh equally.
 */
const CLASS_PRIOR_CRASH_COUNT = 20;

const SITE_LENGTH_KM = (2 * MATCH_RADIUS_M) / METERS_PER_KM;
const MILLION_VEHICLES_PER_YEAR_PER_DAILY_VEHICLE = 365 / 1e6;

interface ClassRates {
  /** `byClass` holds the crash weight per million vehicle-km, by class. */
  byClass: ClassValues;
  /** `scale` is the ratio of the region's crash weight to the weight that `REFERENCE_RATES` predicts. */
  scale: number;
}

export class RiskModel {
  readonly rates: ClassRates;
  private readonly meanCrashWeight: number;
  private readonly periodYears: number;
  private readonly hotspotRisks: Map<number, number>;
  private readonly hotspotWeights: Map<number, number>;

  /** `scan.sites` must contain a crash. */
  constructor({ sites, vehicleKmPerDay }: RegionScan) {
    const hotspots = sites.map(({ hotspot }) => hotspot);
    const crashesPerYear = getCrashesPerYear(hotspots);
    this.periodYears = sumHotspots(hotspots, getCrashCount) / crashesPerYear;
    this.meanCrashWeight =
      sumHotspots(hotspots, ({ weight }) => weight) / crashesPerYear;
    this.rates = this.estimateClassRates(sites, vehicleKmPerDay);
    this.hotspotRisks = distributeSiteRisks(sites, (site) =>
      this.getSiteRisk(site),
    );
    this.hotspotWeights = distributeSiteRisks(
      sites,
      (site) =>
        this.getSiteRisk(site) *
        getMillionVehiclesPerYear(site.enteringVehiclesPerDay),
    );
  }

  /** Returns the expected crash weight per million vehicles on the direction `edgeId` of `edge`. */
  getEdgeRisk(edge: FlowEdge, edgeId: number): number {
    return this.getClassRisk(edge) + (this.hotspotRisks.get(edgeId) ?? 0);
  }

  /** Returns the expected yearly crash weight that the direction `edgeId` of `edge` passes. */
  getEdgeWeight(edge: FlowEdge, edgeId: number): number {
    return (
      this.getClassRisk(edge) * getMillionVehiclesPerYear(edge.vehiclesPerDay) +
      (this.hotspotWeights.get(edgeId) ?? 0)
    );
  }

  /** Returns the `PRIOR_STRENGTH` term, which is the whole class rate on an uncovered edge. */
  private getClassRisk(edge: FlowEdge): number {
    const classRate = this.rates.byClass[edge.flowClass];
    const classRisk = (classRate * edge.lengthM) / METERS_PER_KM;
    if (!edge.isCovered) return classRisk;
    const priorCount = this.getPriorCount(classRate, edge.vehiclesPerDay);
    return (classRisk * PRIOR_STRENGTH) / (PRIOR_STRENGTH + priorCount);
  }

  private estimateClassRates(
    sites: CrashSite[],
    vehicleKmPerDay: ClassValues,
  ): ClassRates {
    const yearlyWeights = createClassValues(() => 0);
    for (const { flowClass, hotspot } of sites)
      yearlyWeights[flowClass] +=
        getCrashesPerYear([hotspot]) * this.meanCrashWeight;
    const referenceWeights = createClassValues(
      (flowClass) =>
        REFERENCE_RATES[flowClass] *
        getMillionVehiclesPerYear(vehicleKmPerDay[flowClass]),
    );
    const scale =
      sumClassValues((flowClass) => yearlyWeights[flowClass]) /
      sumClassValues((flowClass) => referenceWeights[flowClass]);
    const priorWeight =
      (CLASS_PRIOR_CRASH_COUNT * this.meanCrashWeight) / this.periodYears;
    const byClass = createClassValues(
      (flowClass) =>
        (scale *
          REFERENCE_RATES[flowClass] *
          (yearlyWeights[flowClass] + priorWeight)) /
        (scale * referenceWeights[flowClass] + priorWeight),
    );
    return { byClass, scale };
  }

  /** Returns the `crashCount` term for one pass. The site's class rate is the flow-weighted mean of its edges. */
  private getSiteRisk(site: CrashSite): number {
    const classRate =
      site.crossings.reduce(
        (sum, { flowClass, vehiclesPerDay }) =>
          sum + this.rates.byClass[flowClass] * vehiclesPerDay,
        0,
      ) / site.enteringVehiclesPerDay;
    const priorCount = this.getPriorCount(
      classRate,
      site.enteringVehiclesPerDay,
    );
    const crashCount = getCrashesPerYear([site.hotspot]) * this.periodYears;
    return (
      (classRate * SITE_LENGTH_KM * crashCount) / (PRIOR_STRENGTH + priorCount)
    );
  }

  private getPriorCount(classRate: number, vehiclesPerDay: number): number {
    const yearlyWeight =
      classRate * SITE_LENGTH_KM * getMillionVehiclesPerYear(vehiclesPerDay);
    return (yearlyWeight * this.periodYears) / this.meanCrashWeight;
  }
}

/** Returns, by edge id, the sum of each site's `getRisk` multiplied by the edge's `passShare`. */
export function distributeSiteRisks(
  sites: CrashSite[],
  getRisk: (site: CrashSite) => number,
): Map<number, number> {
  const risks = new Map<number, number>();
  for (const site of sites) {
    const risk = getRisk(site);
    for (const { edgeId, passShare } of site.crossings)
      risks.set(edgeId, (risks.get(edgeId) ?? 0) + risk * passShare);
  }
  return risks;
}

export function getMillionVehiclesPerYear(vehiclesPerDay: number): number {
  return vehiclesPerDay * MILLION_VEHICLES_PER_YEAR_PER_DAILY_VEHICLE;
}

function sumHotspots(
  hotspots: Hotspot[],
  getValue: (hotspot: Hotspot) => number,
): number {
  return hotspots.reduce((sum, hotspot) => sum + getValue(hotspot), 0);
}
