import type { NodeTable } from './node-table';

export interface Junction {
  nodeId: number;
  /** Two different names, in alphabetical order. */
  roadNames: string[];
}

/** Finds the nodes that roads of different names share. */
export class JunctionFinder {
  private readonly wayNames: string[] = [''];
  /** For each road node, the index in `wayNames` of the first way through it; 0 for none. */
  private readonly firstWayIndexes: Uint32Array;
  private readonly junctionNames = new Map<number, string[]>();

  constructor(private readonly roadNodes: NodeTable) {
    this.firstWayIndexes = new Uint32Array(roadNodes.size);
  }

  /** Returns the junctions that this way forms with the ways added before it. */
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
