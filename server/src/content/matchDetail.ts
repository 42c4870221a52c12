import type { MatchInSeason } from "@centrespot/core/records/match";
import {
  StatKey,
  type LineupEntry,
  type MatchDetail,
  type MatchEvent,
  type MatchStat,
} from "@centrespot/core/records/matchDetail";
import { inLineupOrder } from "@centrespot/core/rules/squadOrder";
import { buildTimeline } from "@centrespot/core/rules/timeline";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../db/connection";
import { highlights } from "../db/schema/highlights";
import {
  lineupEntries,
  matchEvents,
  matches,
  type StoredStats,
} from "../db/schema/matches";
import { jsonArray, jsonObject } from "./sql/json";
import { matchInSeason } from "./sql/matchFields";
import { prepareStatement } from "./sql/prepare";

type StoredEvent = Omit<MatchEvent, "scoreAfter">;

interface StoredDetail extends Pick<MatchDetail, "lineups" | "highlightId"> {
  match: MatchInSeason;
  events: StoredEvent[];
  stats: StoredStats | null;
}

const eventsOfMatch = jsonArray(
  jsonObject<StoredEvent>({
    matchId: matchEvents.matchId,
    minute: matchEvents.minute,
    extra: matchEvents.extra,
    type: matchEvents.type,
    teamId: matchEvents.teamId,
    playerId: matchEvents.playerId,
    playerName: matchEvents.playerName,
    relatedPlayerId: matchEvents.relatedPlayerId,
    relatedPlayerName: matchEvents.relatedPlayerName,
  }),
  sql`from ${matchEvents}
    where ${matchEvents.matchId} = ${matches.id}
    order by ${matchEvents.ordinal}`,
);

const lineupsOfMatch = jsonArray(
  jsonObject<LineupEntry>({
    matchId: lineupEntries.matchId,
    teamId: lineupEntries.teamId,
    playerId: lineupEntries.playerId,
    playerName: lineupEntries.playerName,
    shirt: lineupEntries.shirt,
    position: lineupEntries.position,
    starter: lineupEntries.starter,
  }),
  sql`from ${lineupEntries}
    where ${lineupEntries.matchId} = ${matches.id}
    order by ${lineupEntries.ordinal}`,
);

function latestHighlightId(now: SQLWrapper): SQL {
  return sql`(
    select ${highlights.id}
    from ${highlights}
    where ${highlights.matchId} = ${matches.id} and ${highlights.publishedAt} <= ${now}
    order by ${highlights.publishedAt} desc, ${highlights.id}
    limit 1
  )`;
}

const selectDetail = prepareStatement<{ id: string; now: Date }, StoredDetail>(
  "match",
  (param) => sql`
    select ${jsonObject<StoredDetail>({
      match: matchInSeason,
      events: eventsOfMatch,
      lineups: lineupsOfMatch,
      stats: matches.stats,
      highlightId: latestHighlightId(param("now")),
    })}
    from ${matches}
    where ${matches.id} = ${param("id")}`,
);

function listStats(matchId: string, stats: StoredStats | null): MatchStat[] {
  return StatKey.options.flatMap((key) => {
    const stat = stats?.[key];
    return stat ? { matchId, key, home: stat.home, away: stat.away } : [];
  });
}

export async function readMatch(
  db: Database,
  id: string,
  now: Date,
): Promise<MatchDetail | null> {
  const stored = (await selectDetail(db, { id, now }))?.parse();
  if (!stored) return null;
  const { match, events, lineups, stats, highlightId } = stored;
  return {
    ...match,
    events: buildTimeline(match, events),
    lineups: inLineupOrder(lineups, match.homeTeamId),
    stats: listStats(match.id, stats),
    highlightId,
  };
}
