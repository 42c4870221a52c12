import { createHash } from "node:crypto";
import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plusFromState } from "pure-rand/generator/xoroshiro128plus";
import type { RandomGenerator } from "pure-rand/types/RandomGenerator";

const SEED = 1;

/** Each subject has a stream of its own, so that adding one changes no other. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(...subject: (string | number)[]) {
    const hash = createHash("sha256")
      .update([SEED, ...subject].join("|"))
      .digest();
    this.generator = xoroshiro128plusFromState(
      [0, 4, 8, 12].map((offset) => hash.readInt32BE(offset)),
    );
  }

  between(min: number, max: number): number {
    return min + uniformFloat32(this.generator) * (max - min);
  }

  /** Both ends are included. */
  integer(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(
    items: readonly Item[],
    weightOf: (item: Item) => number = () => 1,
  ): Item {
    const total = items.reduce((sum, item) => sum + weightOf(item), 0);
    let remaining = this.between(0, total);
    for (const item of items) {
      remaining -= weightOf(item);
      if (remaining < 0) return item;
    }
    throw new Error("There is nothing to pick from.");
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, place: this.between(0, 1) }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  }
}
