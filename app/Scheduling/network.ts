import type { ScheduleDependency, ScheduleInput } from '@Types/schedule';
import { compareIds } from '@Utils/collections';

import { CycleDetector } from './cycleDetector';
import { Graph } from './graph';
import { buildOutline, findRow, NO_PARENT, NO_ROW, type Outline } from './outline';
import { getWorkingCalendar, type WorkingCalendar } from './workingCalendar';

export type IgnoreReason = 'cycle' | 'summaryDependencyType';

export interface DependencyEdge {
  /** The id of the dependency. */
  id: string;
  fromRow: number;
  toRow: number;
  /** True for FF and SF, which bound the successor's end instead of its start. */
  boundsEnd: boolean;
  source: number;
  target: number;
  weight: number;
}

/**
 * The schedule as an acyclic graph in which an edge means `target >= source + weight`. Row `r` has
 * the start node `r` and the end node `rowCount + r`. A summary's start node passes a bound down
 * to its children and its end node collects their ends, so a dependency is always a single edge.
 */
export interface Network {
  workingCalendar: WorkingCalendar;
  outline: Outline;
  rowCount: number;
  graph: Graph;
  sortedNodes: Int32Array;
  dependencyEdges: DependencyEdge[];
  ignoreReasonsById: Map<string, IgnoreReason>;
}

/** From its start to its end, from its parent's start, and to its parent's end. */
const MAX_OUTLINE_EDGES_PER_ROW = 3;

function addOutlineEdges(outline: Outline, graph: Pick<Graph, 'addEdge'>): void {
  const { tasks, parentRows, descendantCounts } = outline;
  const rowCount = tasks.length;
  for (let row = 0; row < rowCount; row++) {
    if (descendantCounts[row] === 0) graph.addEdge(row, rowCount + row, tasks[row].durationDays);
    const parentRow = parentRows[row];
    if (parentRow === NO_PARENT) continue;
    graph.addEdge(parentRow, row, 0);
    graph.addEdge(rowCount + row, rowCount + parentRow, 0);
  }
}

function resolveDependencies(
  outline: Outline,
  dependencies: readonly ScheduleDependency[],
): Pick<Network, 'dependencyEdges' | 'ignoreReasonsById'> {
  const { tasks, descendantCounts } = outline;
  const dependencyEdges: DependencyEdge[] = [];
  const ignoreReasonsById = new Map<string, IgnoreReason>();
  for (let index = 0; index < dependencies.length; index++) {
    const { id, fromTaskId, toTaskId, type = 'FS', lagDays = 0, deleted } = dependencies[index];
    const fromRow = findRow(outline, fromTaskId);
    const toRow = findRow(outline, toTaskId);
    if (deleted || fromRow === NO_ROW || toRow === NO_ROW) continue;
    if (type !== 'FS' && (descendantCounts[fromRow] > 0 || descendantCounts[toRow] > 0)) {
      ignoreReasonsById.set(id, 'summaryDependencyType');
      continue;
    }
    const boundsEnd = type === 'FF' || type === 'SF';
    const source = type === 'FS' || type === 'FF' ? tasks.length + fromRow : fromRow;
    const weight = boundsEnd ? lagDays - tasks[toRow].durationDays : lagDays;
    dependencyEdges.push({ id, fromRow, toRow, boundsEnd, source, target: toRow, weight });
  }
  return { dependencyEdges, ignoreReasonsById };
}

function buildGraph(outline: Outline, edges: readonly DependencyEdge[]): Graph {
  const rowCount = outline.tasks.length;
  const graph = new Graph(rowCount * 2, rowCount * MAX_OUTLINE_EDGES_PER_ROW + edges.length);
  addOutlineEdges(outline, graph);
  edges.forEach((edge) => graph.addEdge(edge.source, edge.target, edge.weight));
  return graph;
}

/** Accepts the `edges` of `graph` in id order, and returns the ids of those that close a cycle. */
function findCyclicIds(outline: Outline, graph: Graph, edges: readonly DependencyEdge[]): string[] {
  const acyclicNodes = graph.findNodesOutsideCycles();
  const candidateEdges = edges.filter(
    ({ source, target }) => !acyclicNodes.has(source) && !acyclicNodes.has(target),
  );
  const detector = new CycleDetector(graph.firstEdges.length, graph.targets.length);
  addOutlineEdges(outline, detector);
  const cyclicIds: string[] = [];
  for (const { id, source, target } of candidateEdges.sort(compareIds)) {
    if (detector.wouldCloseCycle(source, target)) cyclicIds.push(id);
    else detector.addEdge(source, target);
  }
  return cyclicIds;
}

/** `outline` must be that of `tasks`. */
export function buildNetwork(
  { calendar, tasks, dependencies }: ScheduleInput,
  outline: Outline = buildOutline(tasks),
): Network {
  const workingCalendar = getWorkingCalendar(calendar);
  const rowCount = outline.tasks.length;
  const resolved = resolveDependencies(outline, dependencies);
  const { ignoreReasonsById } = resolved;
  let { dependencyEdges } = resolved;
  let graph = buildGraph(outline, dependencyEdges);
  let sortedNodes = graph.sortNodes();

  if (sortedNodes.length < rowCount * 2) {
    for (const id of findCyclicIds(outline, graph, dependencyEdges)) {
      ignoreReasonsById.set(id, 'cycle');
    }
    dependencyEdges = dependencyEdges.filter((edge) => !ignoreReasonsById.has(edge.id));
    graph = buildGraph(outline, dependencyEdges);
    sortedNodes = graph.sortNodes();
  }
  return {
    workingCalendar,
    outline,
    rowCount,
    graph,
    sortedNodes,
    dependencyEdges,
    ignoreReasonsById,
  };
}

/** Returns `network` with the durations of `outline`, which must have the same tree. */
export function updateDurations(network: Network, outline: Outline): Network {
  const dependencyEdges = network.dependencyEdges.map((edge) => {
    if (!edge.boundsEnd) return edge;
    const lagDays = edge.weight + network.outline.tasks[edge.toRow].durationDays;
    return { ...edge, weight: lagDays - outline.tasks[edge.toRow].durationDays };
  });
  return { ...network, outline, dependencyEdges, graph: buildGraph(outline, dependencyEdges) };
}

/** Returns the ids sorted. */
export function listIgnoredDependencyIds({ ignoreReasonsById }: Network): string[] {
  return [...ignoreReasonsById.keys()].sort();
}
