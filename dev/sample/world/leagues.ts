import type { LogoDesign } from "../pictures/logo";

export interface League {
  name: string;
  country: string;
  timeZone: string;
  aliases: string;
  size: number;
  zones: string;
  /** The times that a matchday's matches take in turn. */
  kickoffs: Record<"weekend" | "weekday", string>;
  logo: LogoDesign;
}

export const CREDIT = "Simulated sample data";

const EUROPE = "1-4 Champions League|5-5 Europa League|6-6 Conference League";

export const LEAGUES: League[] = [
  {
    name: "Premier League",
    country: "England",
    timeZone: "Europe/London",
    aliases: "EPL",
    size: 20,
    zones: `${EUROPE}|18-20 Relegation`,
    kickoffs: {
      weekend: "12:30 12:30 15:00 15:00 15:00 15:00 17:30 14:00 14:00 16:30",
      weekday: "20:00 19:30 19:45",
    },
    logo: { color: "#4b1a78", trim: "#2ee6a8", emblem: "crown" },
  },
  {
    name: "La Liga",
    country: "Spain",
    timeZone: "Europe/Madrid",
    aliases: "Primera División",
    size: 20,
    zones: `${EUROPE}|18-20 Relegation`,
    kickoffs: {
      weekend: "14:00 14:00 16:15 18:30 16:15 18:30 21:00 16:15 18:30 21:00",
      weekday: "21:00 19:00 21:30",
    },
    logo: { color: "#e8491d", trim: "#ffc928", emblem: "ball" },
  },
  {
    name: "Bundesliga",
    country: "Germany",
    timeZone: "Europe/Berlin",
    aliases: "1. Bundesliga",
    size: 18,
    zones: `${EUROPE}|16-16 Relegation play-off|17-18 Relegation`,
    kickoffs: {
      weekend: "15:30 15:30 15:30 15:30 15:30 15:30 18:30 15:30 17:30",
      weekday: "20:30 18:30",
    },
    logo: { color: "#b80d1c", trim: "#ffce00", emblem: "star" },
  },
];
