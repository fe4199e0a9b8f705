import { getCrashCount, type ScoringRegion } from '@scoring';
import { ValhallaEngine } from '../valhalla/valhalla-engine';
import type { ValhallaClient } from '../valhalla/valhalla-process';
import {
  type EdgeSpeeds,
  writeTrafficSpeeds,
} from '../valhalla/write-traffic-speeds';
import type { FlowEdge } from './crash-sites';
import { type EdgeRisk, EdgeRiskTable } from './edge-risk-table';
import { createClassValues, REFERENCE_RATES } from './flow-classes';
import { RiskModel } from './risk-model';
import { getRiskSpeeds } from './risk-speeds';
import { isEdgeCovered, streamRegionTiles, scanRegion } from './scan-region';
import type { CountedFlows } from './traffic-flows';

interface RiskInputs {
  regions: ScoringRegion[];
  flows: CountedFlows;
}

/** Copies the tiles of `baseDirectory` to `outputDirectory`, and adds the risk-adjusted speeds and the `EdgeRiskTable`. */
export async function writeRiskTiles(
  baseDirectory: string,
  outputDirectory: string,
  inputs: RiskInputs,
): Promise<void> {
  const engine = new ValhallaEngine(baseDirectory);
  const table = new EdgeRiskTable(outputDirectory);
  try {
    await engine.runSession((client) =>
      writeTrafficSpeeds(
        baseDirectory,
        outputDirectory,
        streamRiskSpeeds(client, inputs, table),
      ),
    );
  } finally {
    engine.close();
  }
}

/** Yields the speeds of one map tile at a time, and appends the same edges' risks to `table`. */
async function* streamRiskSpeeds(
  client: ValhallaClient,
  { regions, flows }: RiskInputs,
  table: EdgeRiskTable,
): AsyncGenerator<EdgeSpeeds[]> {
  const scales: number[] = [];
  for (const region of regions) {
    const source = { client, region, flows };
    const scan = await scanRegion(source);
    if (!scan.sites.some(({ hotspot }) => getCrashCount(hotspot) > 0)) continue;
    const model = new RiskModel(scan);
    scales.push(model.rates.scale);
    const otherRegions = regions.filter((other) => other !== region);
    for await (const { edges } of streamRegionTiles(source)) {
      const records = edges
        .filter(
          (edge) =>
            edge.isCovered ||
            !otherRegions.some((other) => isEdgeCovered(edge, other)),
        )
        .flatMap((edge) => listEdgeRecords(edge, model, region.eRef));
      await table.appendRisks(records);
      yield records;
    }
  }
  if (scales.length === 0) return;
  const meanScale = scales.reduce((sum, scale) => sum + scale) / scales.length;
  await table.writeFallbackRates(
    createClassValues((flowClass) => meanScale * REFERENCE_RATES[flowClass]),
  );
}

function listEdgeRecords(
  edge: FlowEdge,
  model: RiskModel,
  eRef: number,
): (EdgeRisk & EdgeSpeeds)[] {
  return edge.directions.map(({ id, speedKph }) => {
    const risk = model.getEdgeRisk(edge, id);
    return {
      edgeId: id,
      risk,
      isCounted: edge.isCounted,
      ...getRiskSpeeds(edge, speedKph, {
        perVehicle: risk / model.rates.scale,
        weight: model.getEdgeWeight(edge, id) / eRef,
      }),
    };
  });
}
