import type { ScheduleDependency, ScheduleInput } from '@Types/schedule';

import { CycleDetector } from './cycleDetector';
import { Graph } from './graph';
import { buildOutline, compareIds, NO_PARENT, type Outline } from './outline';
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
  sortedNodes: number[];
  dependencyEdges: DependencyEdge[];
  ignoreReasonsById: Map<string, IgnoreReason>;
}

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
  { tasks, rowsByTaskId, descendantCounts }: Outline,
  dependencies: readonly ScheduleDependency[],
): Pick<Network, 'dependencyEdges' | 'ignoreReasonsById'> {
  const dependencyEdges: DependencyEdge[] = [];
  const ignoreReasonsById = new Map<string, IgnoreReason>();
  for (const { id, fromTaskId, toTaskId, type = 'FS', lagDays = 0, deleted } of dependencies) {
    const fromRow = rowsByTaskId.get(fromTaskId);
    const toRow = rowsByTaskId.get(toTaskId);
    if (deleted || fromRow === undefined || toRow === undefined) continue;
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

function buildGraph(
  outline: Outline,
  dependencyEdges: DependencyEdge[],
): Pick<Network, 'graph' | 'sortedNodes' | 'dependencyEdges'> {
  const graph = new Graph(outline.tasks.length * 2);
  addOutlineEdges(outline, graph);
  for (const edge of dependencyEdges) graph.addEdge(edge.source, edge.target, edge.weight);
  return { graph, sortedNodes: graph.sortNodes(), dependencyEdges };
}

/** Accepts `edges` in id order, and returns the ids of those that would close a cycle. */
function findCyclicIds(outline: Outline, edges: readonly DependencyEdge[]): string[] {
  const detector = new CycleDetector(outline.tasks.length * 2);
  addOutlineEdges(outline, detector);
  const cyclicIds: string[] = [];
  for (const { id, source, target } of [...edges].sort(compareIds)) {
    if (detector.wouldCloseCycle(source, target)) cyclicIds.push(id);
    else detector.addEdge(source, target);
  }
  return cyclicIds;
}

export function buildNetwork({ calendar, tasks, dependencies }: ScheduleInput): Network {
  const workingCalendar = getWorkingCalendar(calendar);
  const outline = buildOutline(tasks);
  const rowCount = outline.tasks.length;
  const { dependencyEdges, ignoreReasonsById } = resolveDependencies(outline, dependencies);
  let sortedGraph = buildGraph(outline, dependencyEdges);

  if (sortedGraph.sortedNodes.length < rowCount * 2) {
    const acyclicNodes = sortedGraph.graph.findNodesOutsideCycles();
    const candidateEdges = dependencyEdges.filter(
      ({ source, target }) => !acyclicNodes.has(source) && !acyclicNodes.has(target),
    );
    for (const id of findCyclicIds(outline, candidateEdges)) ignoreReasonsById.set(id, 'cycle');
    const acyclicEdges = dependencyEdges.filter((edge) => !ignoreReasonsById.has(edge.id));
    sortedGraph = buildGraph(outline, acyclicEdges);
  }
  return { workingCalendar, outline, rowCount, ignoreReasonsById, ...sortedGraph };
}
