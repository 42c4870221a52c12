import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { findScroller } from "../support/scrolling";
import { expectPlaying } from "./support/expectations";
import { test } from "./support/fixtures";
import { matchName, startingWith } from "./support/wording";

/** Follows a link to the screen and address given, and comes back. */
async function expectLink(phone, control, screen, address) {
  await control.click();
  await expect(phone.page).toHaveURL(address);
  await expect(phone.contentOf(screen)).toBeVisible();
  await phone.back();
}

const chartOf = (match) => `/compare/${match.homeTeamId}/${match.awayTeamId}`;

test("a fixture opens the comparison of its teams", async ({
  phone,
  api,
  cast,
}) => {
  const [fixture] = await api(
    `/seasons/${cast.season.id}/matches?status=scheduled`,
  );
  await phone.open(SCREENS.Fixtures, cast);

  await expectLink(
    phone,
    phone.button(matchName(fixture)),
    SCREENS.Chart,
    chartOf(fixture),
  );
});

test("a chart opens its teams, its form's matches and its meetings", async ({
  phone,
  api,
  cast,
}) => {
  const { madrid, barcelona } = cast;
  const [meeting] = await api(
    `/teams/${madrid.teamId}/head-to-head/${barcelona.teamId}`,
  );
  await phone.open(SCREENS.Chart, cast);

  const crest = phone.button(/^Barcelona, .+, team page$/);
  await expectLink(phone, crest, SCREENS.Team, `/team/${barcelona.teamId}`);

  const formMark = phone.formMarks.first();
  const [{ matchId }] = madrid.formMatches;
  await expectLink(phone, formMark, SCREENS.Match, `/match/${matchId}`);

  const lastMeeting = phone.section("Head-to-head").getByRole("button").first();
  await expectLink(phone, lastMeeting, SCREENS.Match, `/match/${meeting.id}`);
});

test("a match opens its highlight", async ({ page, phone, cast }) => {
  await phone.open(SCREENS.Match, cast);
  await phone.button("Highlights").click();

  await expect(phone.heading(cast.highlight.title)).toBeVisible();
  await expectPlaying(page, cast.highlight.videoUrl);
});

test("a match opens its players, its season and its comparison", async ({
  phone,
  cast,
}) => {
  const { match } = cast;
  const [{ playerId, playerName, shirt }] = match.lineups;
  await phone.open(SCREENS.Match, cast);

  const starter = phone.button(startingWith(`#${shirt}, ${playerName},`));
  await expectLink(phone, starter, SCREENS.Player, `/player/${playerId}`);

  const round = phone.button(startingWith(match.season.leagueName));
  await expectLink(
    phone,
    round,
    SCREENS.Standings,
    `/season/${match.seasonId}`,
  );

  const compare = phone.button("Compare");
  await expectLink(phone, compare, SCREENS.Chart, chartOf(match));
});

test("a table row opens its team", async ({ phone, cast }) => {
  await phone.open(SCREENS.Standings, cast);

  const row = phone.tableRows.filter({ hasText: "Real Madrid" });
  await expectLink(phone, row, SCREENS.Team, `/team/${cast.madrid.teamId}`);
});

test("a player opens their team and their season", async ({ phone, cast }) => {
  const { scorer, season } = cast;
  await phone.open(SCREENS.Player, cast);

  const team = phone.button(`${scorer.team.name}, Current team`);
  await expectLink(phone, team, SCREENS.Team, `/team/${scorer.teamId}`);

  const league = phone.button(`La Liga ${season.label}, ${scorer.team.name}`);
  await expectLink(phone, league, SCREENS.Standings, `/season/${season.id}`);
});

test("Back retraces a walk from a player to a team-mate", async ({
  phone,
  api,
  cast,
}) => {
  const { scorer } = cast;
  const squad = await api(`/teams/${scorer.teamId}/players`);
  const teamMate = squad.find(({ id }) => id !== scorer.id);
  await phone.open(SCREENS.Player, cast);
  await phone.button(/, Current team$/).click();
  await phone.button(startingWith(`${teamMate.name},`)).click();
  await expect(phone.heading(teamMate.name)).toBeVisible();

  await phone.back();
  await expect(phone.heading(scorer.team.name)).toBeVisible();
  await phone.back();
  await expect(phone.heading(scorer.name)).toBeVisible();
});

for (const [list, detail] of [
  ["Results", "Match"],
  ["Highlights", "Video"],
]) {
  test(`${list} keeps its place after Back`, async ({ page, phone, cast }) => {
    await phone.open(SCREENS[list], cast);
    const rows = phone.button(SCREENS[list].content);
    const name = await rows.last().getAttribute("aria-label");
    const farRow = phone.button(name);
    await farRow.evaluate((row) => row.scrollIntoView({ block: "center" }));
    await farRow.hover();
    const scroller = await findScroller(page);
    const offset = () => scroller.evaluate(({ scrollTop }) => scrollTop);
    const place = await offset();
    expect(place).toBeGreaterThan(0);

    await farRow.click();
    await expect(phone.contentOf(SCREENS[detail])).toBeVisible();
    await phone.back();

    await expect(farRow).toBeInViewport({ ratio: 1 });
    await expect.poll(offset).toBe(place);
  });
}
