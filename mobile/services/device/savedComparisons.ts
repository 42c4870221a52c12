import type { MatchInSeason } from "@centrespot/core/records/match";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import { SAVED_COMPARISON_LIMIT } from "constants/limits";
import { randomUUID } from "expo-crypto";
import type { Pair } from "utils/pair";
import type { DeviceDatabase } from "./DeviceDatabase";
import { openListStore } from "./listStore";

/** What a saved comparison shows offline. It never expires. */
export interface KeptFigures {
  stats: Pair<TeamStats>;
  meetings?: MatchInSeason[];
  fetchedAt: number;
}

export interface SavedComparison {
  id: string;
  name: string | null;
  leftTeamId: string;
  rightTeamId: string;
  leftName: string;
  rightName: string;
  createdAt: string;
  updatedAt: string;
  figures: KeptFigures | null;
}

type Row = Omit<SavedComparison, "figures"> & { figures: string };
type Teams = Pair<{ id: string; name: string }>;

const NEWEST = `from savedComparisons order by createdAt desc, rowid desc limit ${SAVED_COMPARISON_LIMIT}`;

// Unreadable figures cost only the offline copy, never the comparison.
const READABLE_FIGURES = `case
  when not json_valid(figures) then 'null'
  when json_type(figures, '$.stats.left.team') = 'object'
   and json_type(figures, '$.stats.right.team') = 'object' then figures
  else 'null' end`;

export function comparisonTitle(saved: SavedComparison): string {
  return saved.name ?? `${saved.leftName} vs ${saved.rightName}`;
}

const storedName = (typed: string) => typed.trim() || null;

export async function openSavedComparisons(db: DeviceDatabase) {
  const { rows, write } = await openListStore<SavedComparison>(db, async () => {
    const stored = await db.getAllAsync<Row>(
      `select id, name, leftTeamId, rightTeamId, leftName, rightName, createdAt, updatedAt,
         ${READABLE_FIGURES} as figures ${NEWEST}`,
      [],
    );
    return stored.map((row) => ({
      ...row,
      figures: JSON.parse(row.figures) as KeptFigures | null,
    }));
  });

  const add = (saved: SavedComparison) =>
    write(
      [
        "insert into savedComparisons values (?, ?, ?, ?, ?, ?, ?, ?, ?) on conflict do nothing",
        [
          saved.id,
          saved.name,
          saved.leftTeamId,
          saved.rightTeamId,
          saved.leftName,
          saved.rightName,
          saved.createdAt,
          saved.updatedAt,
          JSON.stringify(saved.figures),
        ],
      ],
      [
        `delete from savedComparisons where id not in (select id ${NEWEST})`,
        [],
      ],
    );

  function save({ left, right }: Teams, name: string) {
    const now = new Date().toISOString();
    return add({
      id: randomUUID(),
      name: storedName(name),
      leftTeamId: left.id,
      rightTeamId: right.id,
      leftName: left.name,
      rightName: right.name,
      createdAt: now,
      updatedAt: now,
      figures: null,
    });
  }

  function keepFigures(id: string, fetched: KeptFigures) {
    const kept = rows.getState().find((row) => row.id === id)?.figures;
    const figures = {
      ...fetched,
      meetings: fetched.meetings ?? kept?.meetings,
    };
    const { left, right } = figures.stats;
    return write([
      "update savedComparisons set figures = ?, leftName = ?, rightName = ? where id = ?",
      [JSON.stringify(figures), left.team.name, right.team.name, id],
    ]);
  }

  return {
    rows,
    save,
    restore: add,
    rename: (id: string, name: string) =>
      write([
        "update savedComparisons set name = ?, updatedAt = ? where id = ?",
        [storedName(name), new Date().toISOString(), id],
      ]),
    keepFigures,
    remove: (id: string) =>
      write(["delete from savedComparisons where id = ?", [id]]),
    clear: () => write(["delete from savedComparisons", []]),
  };
}
