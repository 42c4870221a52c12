import { startTestService } from "./service";
import { importSheets } from "./sheets";

const SEASON = "Forest League,2023/24";
const OPENER = `${SEASON},Alder,Birch`;

const sheet = (...rows: string[]) => rows.join("\n");

/** A little of everything. Each edition has other scores, short names, shirts and titles. */
export const forestLeague = (edition = 1) => ({
  "leagues.csv": sheet(
    "league,country,time_zone,credit",
    `Forest League,England,Europe/London,Edition ${edition}`,
  ),
  "teams.csv": sheet(
    "team,country,short_name",
    ...["Alder", "Birch", "Cedar", "Hazel"].map(
      (team) => `${team},England,${team[0]}${edition}`,
    ),
  ),
  "players.csv": sheet(
    "player,team,shirt,position",
    `Jonas Müller,Alder,${edition},Forward`,
    `Owen Pryce,Birch,${edition + 10},Defender`,
  ),
  "matches.csv": sheet(
    "league,season,home,away,matchday,date,time,home_score,away_score,home_corners,away_corners,status",
    `${OPENER},1,2023-08-12,15:00,${edition},0,7,2,`,
    `${SEASON},Cedar,Hazel,1,2023-08-12,17:30,0,${edition},,,`,
    `${SEASON},Birch,Alder,2,2023-08-19,15:00,0,0,,,live`,
    `${SEASON},Hazel,Cedar,2,2023-08-19,17:30,,,,,`,
  ),
  "events.csv": sheet(
    "league,season,home,away,minute,type,team,player",
    ...Array.from(
      { length: edition },
      (_, goal) => `${OPENER},${10 + goal},goal,Alder,Jonas Müller`,
    ),
  ),
  "lineups.csv": sheet(
    "league,season,home,away,team,player,starter",
    `${OPENER},Alder,Jonas Müller,yes`,
    `${OPENER},Birch,Owen Pryce,yes`,
  ),
  "highlights.csv": sheet(
    "league,season,home,away,title,thumbnail_url,video_url,duration,published_at",
    `${OPENER},Alder win by ${edition},/media/opener.jpg,/media/opener.mp4,90,2023-08-12T18:00:00Z`,
  ),
});

/** The service with that league imported, and a path that asks each content route about it. */
export async function serveForestLeague(environment?: NodeJS.ProcessEnv) {
  const service = await startTestService(environment);
  await importSheets(service.db, forestLeague());

  const firstId = async (path: string) => (await service.get(path))[0].id;
  const alder = await firstId("/teams?q=alder");
  const birch = await firstId("/teams?q=birch");
  const season = (await service.get(`/teams/${alder}/stats`)).seasonId;

  const paths = {
    teamSearch: "/teams?q=alder",
    team: `/teams/${alder}`,
    teamStats: `/teams/${alder}/stats`,
    teamMatches: `/teams/${alder}/matches`,
    squad: `/teams/${alder}/players`,
    meetings: `/teams/${alder}/head-to-head/${birch}`,
    forecast: `/teams/${alder}/forecast/${birch}`,
    leagues: "/leagues",
    season: `/seasons/${season}`,
    standings: `/seasons/${season}/standings`,
    seasonMatches: `/seasons/${season}/matches`,
    leaders: `/seasons/${season}/leaders`,
    featuredMatches: "/matches/featured",
    nextMatches: `/matches/next?teams=${alder}`,
    match: `/matches/${await firstId(`/seasons/${season}/matches`)}`,
    highlights: "/highlights",
    highlight: `/highlights/${await firstId("/highlights")}`,
    playerSearch: "/players?q=m%C3%BCl",
    player: `/players/${await firstId("/players?q=jonas")}`,
  };
  return { ...service, paths };
}

export type ForestService = Awaited<ReturnType<typeof serveForestLeague>>;
