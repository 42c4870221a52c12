import { EventEmitter } from "node:events";
import { isDeepStrictEqual } from "node:util";
import { desc } from "drizzle-orm";
import type { Database } from "../db/connection";
import { publications } from "../db/schema/publications";

const POLL_INTERVAL_MS = 500;

interface Events {
  change: [version: number];
  lost: [error: unknown];
  regained: [];
}

/** Follows the latest import by polling, since LISTEN does not work on a replica. */
export class VersionWatch extends EventEmitter<Events> {
  readonly #db: Database;
  #latest: typeof publications.$inferSelect | undefined;
  #reachable = true;
  #timer: NodeJS.Timeout | undefined;

  constructor(db: Database) {
    super();
    this.#db = db;
  }

  /** 0 before the first import. */
  get current(): number {
    return this.#latest?.version ?? 0;
  }

  /** Whether the database answered the last poll. */
  get reachable(): boolean {
    return this.#reachable;
  }

  async start(): Promise<void> {
    await this.refresh();
    this.#timer = setTimeout(() => void this.#poll(), POLL_INTERVAL_MS);
  }

  stop(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
  }

  async refresh(): Promise<void> {
    const [latest] = await this.#db
      .select()
      .from(publications)
      .orderBy(desc(publications.version))
      .limit(1);
    // The time counts too: after a restore, a version's number is used again.
    if (isDeepStrictEqual(latest, this.#latest)) return;
    this.#latest = latest;
    this.emit("change", this.current);
  }

  async #poll(): Promise<void> {
    try {
      await this.refresh();
      if (!this.#reachable) this.emit("regained");
      this.#reachable = true;
    } catch (error) {
      if (this.#reachable) this.emit("lost", error);
      this.#reachable = false;
    }
    this.#timer?.refresh();
  }
}
