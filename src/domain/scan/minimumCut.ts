/** Labels each node of a graph inside or outside at the least total cost (Edmonds–Karp). */
import type { CooperativeTask } from '@/domain/model/cooperativeTask';

export type NodeCosts = { insideCost: number; outsideCost: number };
/** `cost` applies when the two nodes get different labels. */
export type NodeLink = { nodeA: number; nodeB: number; cost: number };

type Arc = { from: number; to: number; capacity: number; reverseIndex: number };

const MIN_CAPACITY = 1e-9;

/** Breadth-first search. Maps each node that has spare capacity to the arc that reaches it. */
function findReachableNodes(
  arcsByNode: Arc[][],
  source: number,
  sink: number,
): Map<number, Arc | null> {
  const incomingArcs = new Map<number, Arc | null>([[source, null]]);
  const queue = [source];
  for (let index = 0; index < queue.length && !incomingArcs.has(sink); index++) {
    for (const arc of arcsByNode[queue[index]]) {
      if (arc.capacity < MIN_CAPACITY || incomingArcs.has(arc.to)) continue;
      incomingArcs.set(arc.to, arc);
      queue.push(arc.to);
    }
  }
  return incomingArcs;
}

/** Returns true for each node that is inside. */
export async function findMinimumCut(
  nodes: NodeCosts[],
  links: NodeLink[],
  task: CooperativeTask,
): Promise<boolean[]> {
  const source = nodes.length;
  const sink = nodes.length + 1;
  const arcsByNode: Arc[][] = Array.from({ length: nodes.length + 2 }, () => []);

  function connectNodes(a: number, b: number, capacity: number): void {
    arcsByNode[a].push({ from: a, to: b, capacity, reverseIndex: arcsByNode[b].length });
    arcsByNode[b].push({ from: b, to: a, capacity, reverseIndex: arcsByNode[a].length - 1 });
  }

  nodes.forEach(({ insideCost, outsideCost }, node) =>
    connectNodes(
      node,
      outsideCost > insideCost ? source : sink,
      Math.abs(outsideCost - insideCost),
    ),
  );
  links.forEach(({ nodeA, nodeB, cost }) => connectNodes(nodeA, nodeB, cost));

  for (;;) {
    const incomingArcs = findReachableNodes(arcsByNode, source, sink);
    if (!incomingArcs.has(sink)) return nodes.map((_, node) => incomingArcs.has(node));
    const path: Arc[] = [];
    for (let arc = incomingArcs.get(sink); arc; arc = incomingArcs.get(arc.from)) path.push(arc);
    const flow = Math.min(...path.map(({ capacity }) => capacity));
    for (const arc of path) {
      arc.capacity -= flow;
      arcsByNode[arc.to][arc.reverseIndex].capacity += flow;
    }
    await task.yieldIfDue();
  }
}
