import type { Cast } from "../support/cast";
import type { Phone } from "../support/Phone";
import { SCREENS } from "../support/screens";

export interface Shot {
  colorScheme: "light" | "dark";
  pose: (phone: Phone, cast: Cast) => Promise<void>;
}

export const SHOTS: Shot[] = [
  {
    colorScheme: "light",
    async pose(phone) {
      await phone.start();
      await phone.pickTeams("Real Madrid", "Barcelona");
      await phone.button("Search again for Barcelona").waitFor();
    },
  },
  {
    colorScheme: "dark",
    pose: (phone, cast) => phone.open(SCREENS.Chart, cast),
  },
  {
    colorScheme: "light",
    async pose(phone, cast) {
      await phone.open(SCREENS.Chart, cast);
      await phone.text("Likeliest scores").waitFor();
      await phone.heading("Next meeting").waitFor();
      await phone
        .heading("Forecast")
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    colorScheme: "dark",
    pose: (phone, cast) => phone.open(SCREENS.Highlights, cast),
  },
  {
    colorScheme: "light",
    pose: (phone, cast) => phone.open(SCREENS.Standings, cast),
  },
  {
    colorScheme: "dark",
    pose: (phone, cast) => phone.open(SCREENS.Match, cast),
  },
];
