import { Graph, NO_EDGE } from './graph';

/** A breadth-first search that advances one node at a time. */
interface Search {
  graph: Graph;
  queue: number[];
  visitedNodes: Set<number>;
}

function startSearch(graph: Graph, node: number): Search {
  return { graph, queue: [node], visitedNodes: new Set([node]) };
}

/** Expands the node at `queueIndex`, and returns whether `search` has met `oppositeSearch`. */
function advanceSearch(search: Search, oppositeSearch: Search, queueIndex: number): boolean {
  const { firstEdges, nextEdges, targets } = search.graph;
  for (let edge = firstEdges[search.queue[queueIndex]]; edge !== NO_EDGE; edge = nextEdges[edge]) {
    const node = targets[edge];
    if (oppositeSearch.visitedNodes.has(node)) return true;
    if (search.visitedNodes.has(node)) continue;
    search.visitedNodes.add(node);
    search.queue.push(node);
  }
  return false;
}

/** Tests edges for cycles while an acyclic graph is built one edge at a time. */
export class CycleDetector {
  private readonly graph: Graph;
  private readonly reversedGraph: Graph;

  constructor(nodeCount: number, maxEdgeCount: number) {
    this.graph = new Graph(nodeCount, maxEdgeCount);
    this.reversedGraph = new Graph(nodeCount, maxEdgeCount);
  }

  addEdge(source: number, target: number): void {
    this.graph.addEdge(source, target, 0);
    this.reversedGraph.addEdge(target, source, 0);
  }

  /** Searches from both nodes in turn, so the cost is that of the smaller side. */
  wouldCloseCycle(source: number, target: number): boolean {
    if (source === target) return true;
    const forward = startSearch(this.graph, target);
    const backward = startSearch(this.reversedGraph, source);
    for (let index = 0; index < forward.queue.length && index < backward.queue.length; index++) {
      if (advanceSearch(forward, backward, index) || advanceSearch(backward, forward, index)) {
        return true;
      }
    }
    return false;
  }
}
