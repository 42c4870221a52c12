export const VENUES = [
  { value: "all", label: "All" },
  { value: "home", label: "Home" },
  { value: "away", label: "Away" },
] as const;

export type Venue = (typeof VENUES)[number]["value"];
