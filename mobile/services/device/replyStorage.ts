import type { AsyncStorage } from "@tanstack/react-query-persist-client";
import { REPLY_CACHE_MAX_BYTES } from "constants/limits";
import type { DeviceDatabase } from "./DeviceDatabase";

type Reply = { key: string; value: string };

// A reply that is no longer the size it was written at has been damaged.
const INTACT_REPLIES =
  "select key, value from replies where bytes = length(cast(value as blob))";

/** The service's replies, one to a row. Past the size limit, the oldest go. */
export function replyStorage(db: DeviceDatabase): AsyncStorage {
  return {
    async entries() {
      const replies = await db.getAllAsync<Reply>(INTACT_REPLIES, []);
      return replies.map(({ key, value }) => [key, value]);
    },
    async getItem(key) {
      const [reply] = await db.getAllAsync<Reply>(
        `${INTACT_REPLIES} and key = ?`,
        [key],
      );
      return reply?.value;
    },
    async setItem(key, value) {
      await db.runAsync(
        "insert or replace into replies select ?1, length(cast(?2 as blob)) as bytes, ?2 where bytes <= ?3",
        [key, value, REPLY_CACHE_MAX_BYTES],
      );
      await db.runAsync(
        `delete from replies where key in (
           select key from (select key, sum(bytes) over (order by rowid desc) as total from replies)
           where total > ?)`,
        [REPLY_CACHE_MAX_BYTES],
      );
    },
    async removeItem(key) {
      // A row that a full disk will not let go must not stop the others from being read.
      await db
        .runAsync("delete from replies where key = ?", [key])
        .catch(console.warn);
    },
  };
}
