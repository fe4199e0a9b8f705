import { InsightService, type InsightDependencies } from './InsightService';

export interface InsightServices {
  insights: InsightService;
}

export function createInsightServices(
  dependencies: InsightDependencies,
): InsightServices {
  return { insights: new InsightService(dependencies) };
}
