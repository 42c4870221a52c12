import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { SQL } from "drizzle-orm";

export interface Difference<Item> {
  added: Item[];
  changed: Item[];
  unchanged: Item[];
  removed: Item[];
}

// 64 bits: among a million records, the chance that any two collide is 3 in 100 million.
export const ID_DIGITS = 16;

/** The records of one table that an import has loaded: as they are stored, and as it would leave them. */
export class Draft<Item extends { id: string }> {
  private readonly before = new Map<string, Item>();
  private readonly after = new Map<string, Item>();
  private readonly named = new Set<string>();

  constructor(private readonly fetch: (where?: SQL) => Promise<Item[]>) {}

  /** Brings in stored records, without undoing edits to those that are already here. */
  async load(where?: SQL): Promise<void> {
    for (const item of await this.fetch(where)) {
      if (this.before.has(item.id)) continue;
      this.before.set(item.id, item);
      this.after.set(item.id, item);
    }
  }

  /** Hashed from the record's first identity, so it is the same in every database. */
  newId(
    prefix: string,
    ...identity: (string | number | null | undefined)[]
  ): string {
    const hash = createHash("sha256").update(identity.join("\n")).digest("hex");
    const id = `${prefix}_${hash.slice(0, ID_DIGITS)}`;
    const taken = this.before.has(id) || this.after.has(id);
    return taken ? this.newId(prefix, id) : id;
  }

  find(id: string): Item | undefined {
    return this.after.get(id);
  }

  get(id: string): Item {
    const item = this.after.get(id);
    if (!item) throw new Error(`${id} is not in the draft`);
    return item;
  }

  stored(id: string): Item | undefined {
    return this.before.get(id);
  }

  all(): Item[] {
    return [...this.after.values()];
  }

  /** Whether the files speak of it. */
  isNamed(id: string): boolean {
    return this.named.has(id);
  }

  /** Sets a record that the files speak of. */
  put(item: Item): Item {
    this.named.add(item.id);
    this.after.set(item.id, item);
    return item;
  }

  /** Edits a record in consequence of another. It is counted only if that changes it. */
  revise(id: string, fields: Partial<Item>): void {
    this.after.set(id, { ...this.get(id), ...fields });
  }

  remove(id: string): void {
    this.after.delete(id);
  }

  removeWhere(isGone: (item: Item) => boolean): void {
    for (const { id } of this.all().filter(isGone)) this.remove(id);
  }

  compare(): Difference<Item> {
    const difference: Difference<Item> = {
      added: [],
      changed: [],
      unchanged: [],
      removed: [...this.before.values()].filter(
        ({ id }) => !this.after.has(id),
      ),
    };
    for (const [id, item] of this.after) {
      const stored = this.before.get(id);
      if (!stored) difference.added.push(item);
      else if (!isDeepStrictEqual(stored, item)) difference.changed.push(item);
      else if (this.named.has(id)) difference.unchanged.push(item);
    }
    return difference;
  }
}

export function written<Item>({ added, changed }: Difference<Item>): Item[] {
  return [...added, ...changed];
}

export function affected<Item>(difference: Difference<Item>): Item[] {
  return [...written(difference), ...difference.removed];
}

export function idsOf(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}
