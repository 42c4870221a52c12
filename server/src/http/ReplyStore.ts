import { LRUCache } from "lru-cache";
import type { StoredReply } from "./storedReply";

export const CACHE_BYTES = 32 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

/** A size-limited LRU cache of replies, in which concurrent misses for a key share one load. */
export class ReplyStore {
  readonly #replies = new LRUCache<string, StoredReply>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }, key) =>
      body.length + key.length + ENTRY_OVERHEAD_BYTES,
  });
  // LRUCache.fetch also shares loads, but creates a costly AbortController per miss.
  readonly #pendingLoads = new Map<string, Promise<StoredReply>>();

  get sizeInBytes(): number {
    return this.#replies.calculatedSize;
  }

  get(key: string): StoredReply | undefined {
    return this.#replies.get(key);
  }

  /** Stores nothing if `loadReply` rejects. Without `ttlMs`, the entry does not expire. */
  async getOrLoad(
    key: string,
    loadReply: () => Promise<StoredReply>,
    ttlMs?: number,
  ): Promise<StoredReply> {
    const existing = this.#replies.get(key) ?? this.#pendingLoads.get(key);
    if (existing) return existing;

    const pendingLoad = loadReply();
    this.#pendingLoads.set(key, pendingLoad);
    try {
      const reply = await pendingLoad;
      this.#replies.set(key, reply, { ttl: ttlMs });
      return reply;
    } finally {
      this.#pendingLoads.delete(key);
    }
  }
}
