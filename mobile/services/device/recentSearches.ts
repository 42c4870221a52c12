import { foldName } from "@centrespot/core/names/fold";
import { RECENT_SEARCH_LIMIT } from "constants/limits";
import { randomUUID } from "expo-crypto";
import type { DeviceDatabase } from "./DeviceDatabase";
import { openListStore } from "./listStore";

export type SearchKind = "team" | "player";

export interface RecentSearch {
  id: string;
  kind: SearchKind;
  query: string;
  at: string;
}

export async function openRecentSearches(db: DeviceDatabase) {
  const { rows, write } = await openListStore(db, () =>
    db.getAllAsync<RecentSearch>(
      "select id, kind, query, at from recentSearches order by rowid desc",
      [],
    ),
  );

  return {
    rows,
    // Replacing a duplicate gives it a new rowid, which moves it to the top.
    record: (kind: SearchKind, query: string) =>
      write(
        [
          "insert or replace into recentSearches values (?, ?, ?, ?, ?)",
          [
            randomUUID(),
            kind,
            query,
            foldName(query),
            new Date().toISOString(),
          ],
        ],
        [
          `delete from recentSearches where id in
             (select id from recentSearches where kind = ? order by rowid desc limit -1 offset ?)`,
          [kind, RECENT_SEARCH_LIMIT],
        ],
      ),
    remove: (id: string) =>
      write(["delete from recentSearches where id = ?", [id]]),
    clear: () => write(["delete from recentSearches", []]),
  };
}
