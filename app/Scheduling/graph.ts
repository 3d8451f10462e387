export const NO_EDGE = -1;

/** Stands for infinity in an `Int32Array`, with room to add an edge weight. */
export const UNBOUNDED = 1_000_000_000;

/** A weighted directed graph on integer nodes, stored as linked lists of outgoing edges. */
export class Graph {
  /** Indexed by node. */
  readonly firstEdges: Int32Array;
  private readonly inDegrees: Int32Array;
  /** Indexed by edge. */
  readonly nextEdges: Int32Array;
  readonly targets: Int32Array;
  readonly weights: Int32Array;
  private edgeCount = 0;

  constructor(nodeCount: number, maxEdgeCount: number) {
    this.firstEdges = new Int32Array(nodeCount).fill(NO_EDGE);
    this.inDegrees = new Int32Array(nodeCount);
    this.nextEdges = new Int32Array(maxEdgeCount);
    this.targets = new Int32Array(maxEdgeCount);
    this.weights = new Int32Array(maxEdgeCount);
  }

  addEdge(source: number, target: number, weight: number): void {
    const edge = this.edgeCount++;
    this.targets[edge] = target;
    this.weights[edge] = weight;
    this.nextEdges[edge] = this.firstEdges[source];
    this.firstEdges[source] = edge;
    this.inDegrees[target]++;
  }

  /** Returns the nodes in topological order, omitting those on or after a cycle. */
  sortNodes(): Int32Array {
    const { firstEdges, nextEdges, targets } = this;
    const inDegrees = this.inDegrees.slice();
    const nodeCount = inDegrees.length;
    const sortedNodes = new Int32Array(nodeCount);
    let sortedCount = 0;
    for (let node = 0; node < nodeCount; node++) {
      if (inDegrees[node] === 0) sortedNodes[sortedCount++] = node;
    }
    for (let index = 0; index < sortedCount; index++) {
      for (let edge = firstEdges[sortedNodes[index]]; edge !== NO_EDGE; edge = nextEdges[edge]) {
        const target = targets[edge];
        if (--inDegrees[target] === 0) sortedNodes[sortedCount++] = target;
      }
    }
    return sortedNodes.subarray(0, sortedCount);
  }

  /** Returns the nodes that no cycle leads to, or that lead to no cycle. */
  findNodesOutsideCycles(): Set<number> {
    const { firstEdges, nextEdges, targets } = this;
    const reversedGraph = new Graph(firstEdges.length, this.edgeCount);
    for (let node = 0; node < firstEdges.length; node++) {
      for (let edge = firstEdges[node]; edge !== NO_EDGE; edge = nextEdges[edge]) {
        reversedGraph.addEdge(targets[edge], node, 0);
      }
    }
    return new Set([...this.sortNodes(), ...reversedGraph.sortNodes()]);
  }

  /**
   * Raises `values` until `values[target] >= values[source] + weight` for every edge. Returns the
   * lower bound that its incoming edges put on each node, or `-UNBOUNDED` where there is none.
   * A node that is 1 in `fixedNodes` keeps its value.
   */
  runForwardPass(sortedNodes: Int32Array, values: Int32Array, fixedNodes?: Uint8Array): Int32Array {
    const { firstEdges, nextEdges, targets, weights } = this;
    const lowerBounds = new Int32Array(values.length).fill(-UNBOUNDED);
    for (let index = 0; index < sortedNodes.length; index++) {
      const node = sortedNodes[index];
      if (lowerBounds[node] > values[node] && !fixedNodes?.[node]) values[node] = lowerBounds[node];
      const value = values[node];
      if (value === -UNBOUNDED) continue;
      for (let edge = firstEdges[node]; edge !== NO_EDGE; edge = nextEdges[edge]) {
        const bound = value + weights[edge];
        if (bound > lowerBounds[targets[edge]]) lowerBounds[targets[edge]] = bound;
      }
    }
    return lowerBounds;
  }

  /**
   * Lowers `values` until `values[source] <= values[target] - weight` for every edge whose target
   * is not 1 in `fixedNodes`.
   */
  runBackwardPass(sortedNodes: Int32Array, values: Int32Array, fixedNodes?: Uint8Array): void {
    const { firstEdges, nextEdges, targets, weights } = this;
    for (let index = sortedNodes.length - 1; index >= 0; index--) {
      const node = sortedNodes[index];
      for (let edge = firstEdges[node]; edge !== NO_EDGE; edge = nextEdges[edge]) {
        const bound = values[targets[edge]] - weights[edge];
        if (bound < values[node] && !fixedNodes?.[targets[edge]]) values[node] = bound;
      }
    }
  }
}
