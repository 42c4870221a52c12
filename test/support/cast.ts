import assert from "node:assert/strict";
import type { Highlight } from "@centrespot/core/records/highlight";
import type { Leaders } from "@centrespot/core/records/leaders";
import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import type { PlayerDetail } from "@centrespot/core/records/player";
import type { Team } from "@centrespot/core/records/team";
import type { TeamStats } from "@centrespot/core/records/teamStats";

export async function getJson<Reply>(url: string): Promise<Reply> {
  const reply = await fetch(url);
  assert.equal(reply.status, 200, `GET ${url} answered ${reply.status}`);
  return (await reply.json()) as Reply;
}

/** The sample's records that the screens are opened on. Their figures move with the date. */
export async function findCast(apiUrl: string) {
  const get = <Reply>(path: string) => getJson<Reply>(apiUrl + path);

  async function statsOf(name: string) {
    const [team] = await get<Team[]>(`/teams?q=${name}`);
    return get<TeamStats>(`/teams/${team?.id}/stats`);
  }

  const madrid = await statsOf("Real Madrid");
  const { season } = madrid;
  const [highlight] = await get<Highlight[]>("/highlights");
  assert(season && highlight, "The sample lacks a season or a highlight");
  const { goals } = await get<Leaders>(`/seasons/${season.id}/leaders`);

  return {
    madrid,
    barcelona: await statsOf("Barcelona"),
    season,
    highlight,
    match: await get<MatchDetail>(`/matches/${highlight.matchId}`),
    scorer: await get<PlayerDetail>(`/players/${goals[0]?.player.id}`),
    rival: await get<PlayerDetail>(`/players/${goals[1]?.player.id}`),
  };
}

export type Cast = Awaited<ReturnType<typeof findCast>>;
