/**
 * Ids joined by chains of links. A group goes by its lowest id, so its name
 * does not depend on the order of the links.
 */
export class Groups {
  private readonly parents = new Map<string, string>();

  groupOf(id: string): string {
    let group = id;
    let parent = this.parents.get(id);
    while (parent !== undefined) {
      group = parent;
      parent = this.parents.get(group);
    }
    if (group !== id) this.parents.set(id, group);
    return group;
  }

  link(a: string, b: string): void {
    const first = this.groupOf(a);
    const second = this.groupOf(b);
    if (first < second) this.parents.set(second, first);
    if (second < first) this.parents.set(first, second);
  }

  connects(a: string, b: string): boolean {
    return this.groupOf(a) === this.groupOf(b);
  }
}
