import { SCREENS } from "../support/screens";
import { expectLines } from "./support/expectations";
import { test } from "./support/fixtures";
import { ratio, startingWith } from "./support/wording";

test("a player is compared with another, in totals and per 90 minutes", async ({
  phone,
  cast,
}) => {
  const { scorer, rival } = cast;
  const [left] = scorer.seasonStats;
  const [right] = rival.seasonStats;
  const total = (label, field) => `${left[field]} ${label} ${right[field]}`;
  const rate = (label, field) =>
    [left, right]
      .map((season) => ratio(90 * season[field], season.minutes))
      .join(` ${label} per 90 `);
  const bars = (counted) => [
    total("Appearances", "appearances"),
    counted("Goals", "goals"),
    counted("Assists", "assists"),
    total("Minutes", "minutes"),
    counted("Yellow cards", "yellow"),
    counted("Red cards", "red"),
  ];

  await phone.open(SCREENS.Player, cast);
  await phone.button("Compare with another player").click();
  await phone.search("Player name", rival.name);
  await phone.button(startingWith(`${rival.name}, ${rival.team.name}`)).click();
  await expectLines(phone.pairedBars, bars(total));

  await phone.option("Per 90 minutes").click();
  await expectLines(phone.pairedBars, bars(rate));
});
