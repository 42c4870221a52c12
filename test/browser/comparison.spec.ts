import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { expectLines } from "./support/expectations";
import { test } from "./support/fixtures";
import { chartLines, matchName, ordinal } from "./support/wording";

test.beforeEach(({ phone, cast }) => phone.open(SCREENS.Chart, cast));

async function chooseLastSeason(phone, api, { team, seasons }) {
  await phone.button(RegExp(`^${team.name} season`)).click();
  await phone.button(`La Liga ${seasons[1].label}`).click();
  await expect(phone.dialog(`${team.name} season`)).toBeHidden();
  return api(`/teams/${team.id}/stats?season=${seasons[1].id}`);
}

test("each side shows its league position, its form and its course", async ({
  page,
  phone,
  cast,
}) => {
  for (const { team, season, position, positions, form } of [
    cast.madrid,
    cast.barcelona,
  ]) {
    await expectLines(phone.button(RegExp(`^${team.name} season`)), [
      `La Liga ${season.label} ${ordinal(position)} of 20`,
    ]);

    const formLine = page.getByRole("group", { name: `${team.name} form` });
    await expectLines(formLine, [`${team.shortName} ${form.join(" ")}`]);

    const course = `${team.name}: ${ordinal(positions.at(-1))} after matchday ${positions.length}`;
    await expect(phone.figure(RegExp(course))).toBeVisible();
  }
  await expect(
    phone.section("Position by matchday").locator("polyline"),
  ).toHaveCount(2);
});

test("head-to-head counts and lists every past meeting, and names the next", async ({
  phone,
  api,
  cast,
}) => {
  const pair = `/teams/${cast.madrid.teamId}/head-to-head/${cast.barcelona.teamId}`;
  const meetings = await api(pair);
  const next = (await api(`${pair}?status=scheduled`)).at(-1);
  const winners = meetings.map(
    ({ homeScore, awayScore, homeTeam, awayTeam }) =>
      homeScore === awayScore
        ? "nobody"
        : (homeScore > awayScore ? homeTeam : awayTeam).name,
  );
  const wonBy = (name) => winners.filter((winner) => winner === name).length;
  const record = phone.section("Head-to-head");

  await expectLines(record.getByRole("img", { name: /: \d/ }), [
    `${wonBy("Real Madrid")} Real Madrid wins`,
    `${wonBy("nobody")} Drawn`,
    `${wonBy("Barcelona")} Barcelona wins`,
  ]);
  await expect(record.getByRole("button")).toHaveText(
    meetings.map(({ homeTeam, homeScore, awayScore }) =>
      RegExp(`^${homeTeam.shortName}${homeScore} – ${awayScore}`),
    ),
  );
  await expect(
    phone.button(matchName(next), phone.section("Next meeting")),
  ).toBeVisible();
});

test("Home and Away count only those matches", async ({ phone, cast }) => {
  const { madrid, barcelona } = cast;

  await phone.option("Home").click();
  await expectLines(phone.pairedBars, chartLines(madrid.home, barcelona.home));

  await phone.option("Away").click();
  await expectLines(phone.pairedBars, chartLines(madrid.away, barcelona.away));

  await phone.option("All").click();
  await expectLines(phone.pairedBars, chartLines(madrid, barcelona));
});

test("a side takes another season, and keeps it when the sides swap", async ({
  phone,
  api,
  cast,
}) => {
  const lastSeason = await chooseLastSeason(phone, api, cast.madrid);
  await expectLines(phone.pairedBars, chartLines(lastSeason, cast.barcelona));

  await phone.button("Swap sides").click();
  await expectLines(phone.pairedBars, chartLines(cast.barcelona, lastSeason));

  await phone.relaunch();
  await expectLines(phone.pairedBars, chartLines(cast.barcelona, lastSeason));
});

test("Share sends a summary with a link that opens the same chart", async ({
  phone,
  api,
  cast,
}) => {
  const lastSeason = await chooseLastSeason(phone, api, cast.barcelona);
  const { season, position, won, drawn, lost } = lastSeason;
  const chart = chartLines(cast.madrid, lastSeason);
  await expectLines(phone.pairedBars, chart);

  const sharedTexts = await phone.addShareSheet();
  await phone.button("Share").click();
  await expect.poll(() => sharedTexts).toHaveLength(1);
  const lines = sharedTexts[0].split("\n");
  expect(lines[0]).toBe("Real Madrid vs Barcelona");
  expect(lines[2]).toContain(
    `Barcelona (La Liga ${season.label}): ${ordinal(position)}, W${won} D${drawn} L${lost}`,
  );

  await phone.relaunch(lines.at(-1));
  await expectLines(phone.pairedBars, chart);
});
