import type { Cast } from "./cast";

export interface Screen {
  link: (cast: Cast) => string;
  /** The segment to tap, for a page with no link of its own. */
  segment?: string;
  /** What shows only once its content does: an accessible label, or else a tag. */
  content: RegExp | string;
  hasBanner?: boolean;
}

const seasonLink = ({ season }: Cast) => `/season/${season.id}`;

export const SCREENS = {
  VS: { link: () => "/", content: /^Left team$/ },
  Highlights: { link: () => "/highlights", content: /^Play /, hasBanner: true },
  Leagues: {
    link: () => "/leagues",
    content: /^La Liga, Spain, /,
    hasBanner: true,
  },
  Players: {
    link: () => "/players",
    content: /^Player name$/,
    hasBanner: true,
  },
  Chart: {
    link: ({ madrid, barcelona }) =>
      `/compare/${madrid.teamId}/${barcelona.teamId}`,
    content: /^Points per game: /,
  },
  Standings: { link: seasonLink, content: /, goal difference / },
  Results: {
    link: seasonLink,
    segment: "Results",
    content: /, Full time$/,
  },
  Fixtures: { link: seasonLink, segment: "Fixtures", content: /, Matchday \d/ },
  Leaders: { link: seasonLink, segment: "Leaders", content: /^#1, .* goals$/ },
  Match: { link: ({ match }) => `/match/${match.id}`, content: /^Minute \d/ },
  Team: {
    link: ({ madrid }) => `/team/${madrid.teamId}`,
    content: /^Position: /,
  },
  Player: {
    link: ({ scorer }) => `/player/${scorer.id}`,
    content: /^Appearances: \d/,
  },
  "Rival search": {
    link: ({ scorer }) => `/player/${scorer.id}/versus`,
    content: /^Player name$/,
  },
  "Player comparison": {
    link: ({ scorer, rival }) => `/player/${scorer.id}/versus/${rival.id}`,
    content: /^Appearances: \D/,
  },
  Video: {
    link: ({ highlight }) => `/highlight/${highlight.id}`,
    content: "video",
  },
  Policy: { link: () => "/policy", content: "iframe" },
} satisfies Record<string, Screen>;

export type ScreenName = keyof typeof SCREENS;

export const EVERY_SCREEN = Object.entries<Screen>(SCREENS);
