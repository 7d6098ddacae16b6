/** Union–find over the indexes from 0 to `itemCount` − 1. */
export class DisjointSets {
  private readonly parents: Int32Array;

  constructor(itemCount: number) {
    this.parents = new Int32Array(itemCount).fill(-1);
  }

  findRoot(index: number): number {
    const { parents } = this;
    let root = index;
    while (parents[root] !== -1) {
      const parent = parents[root];
      if (parents[parent] !== -1) parents[root] = parents[parent];
      root = parent;
    }
    return root;
  }

  joinSets(indexA: number, indexB: number): void {
    if (indexA === indexB) return;
    const rootA = this.findRoot(indexA);
    const rootB = this.findRoot(indexB);
    if (rootA !== rootB) this.parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB);
  }
}
