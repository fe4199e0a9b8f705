import type { NodeTable } from './node-table';

export interface Junction {
  nodeId: number;
  /** `roadNames` holds two distinct road names, sorted alphabetically. */
  roadNames: string[];
}

/** Finds the nodes shared by ways with different names. */
export class JunctionFinder {
  private readonly wayNames: string[] = [''];
  /**
   * `firstWayIndexes` maps each entry of `roadNodes` to the `wayNames` index of the first way that
   * references it, or 0.
   */
  private readonly firstWayIndexes: Uint32Array;
  private readonly junctionNames = new Map<number, string[]>();

  constructor(private readonly roadNodes: NodeTable) {
    this.firstWayIndexes = new Uint32Array(roadNodes.size);
  }

  /** Returns the junctions between `nodeIds` and the previously added ways. */
  addWay(name: string, nodeIds: number[]): Junction[] {
    const wayIndex = this.wayNames.push(name) - 1;
    return nodeIds.flatMap((nodeId) => {
      const nodeIndex = this.roadNodes.findIndex(nodeId);
      this.firstWayIndexes[nodeIndex] ||= wayIndex;
      const otherNames = this.junctionNames.get(nodeId) ?? [
        this.wayNames[this.firstWayIndexes[nodeIndex]],
      ];
      if (otherNames.includes(name)) return [];
      this.junctionNames.set(nodeId, [...otherNames, name]);
      return otherNames.map((otherName) => ({
        nodeId,
        roadNames: [name, otherName].sort(),
      }));
    });
  }
}
