import { expect } from "@playwright/test";
import { DateTime, Duration } from "luxon";
import { SCREENS } from "../support/screens";
import { expectLines, expectList, expectPlaying } from "./support/expectations";
import { test } from "./support/fixtures";
import {
  chartLines,
  goalDifference,
  matchName,
  tableLine,
} from "./support/wording";

test("First launch: Start leads to VS, and a relaunch skips the welcome", async ({
  page,
  phone,
}) => {
  await page.goto("/");
  await expect(phone.text("Any two teams, side by side.")).toBeVisible();

  await phone.button("Start").click();
  await expect(phone.tab("VS")).toHaveAttribute("aria-selected", "true");

  await phone.relaunch();
  await expect(phone.field("Left team")).toBeVisible();
  await expect(phone.button("Start")).toBeHidden();
});

test("Short query: one letter gets an error and sends no request", async ({
  page,
  phone,
}) => {
  const queries = [];
  page.on("request", (request) =>
    queries.push(...new URL(request.url()).searchParams.getAll("q")),
  );
  await phone.start();

  await phone.search("Left team", "a");
  await expect(phone.text("Enter at least 2 characters")).toBeVisible();

  // A request for the single letter would have left before this one.
  await phone.search("Left team", "ar");
  await expect(phone.button(/^Arsenal, England/)).toBeVisible();
  expect(queries).toEqual(["ar"]);
});

test("Unknown team: a search that finds nothing says No Data", async ({
  phone,
}) => {
  await phone.start();
  await phone.search("Left team", "zzqx");

  await expect(phone.text("No Data")).toBeVisible();
  await expect(phone.text(/^Try again/)).toBeVisible();
});

test("Same team: VS is disabled and says why", async ({ phone }) => {
  await phone.start();
  await phone.pickTeams("Barcelona", "Barcelona");

  await expect(phone.text("Pick two different teams")).toBeVisible();
  await expect(phone.button("VS")).toBeDisabled();
});

test("Comparison chart: eight paired metrics, with points per game to two decimals", async ({
  phone,
  cast,
}) => {
  await phone.start();
  await phone.pickTeams("Real Madrid", "Barcelona");
  await phone.button("VS").click();

  await expect(phone.pairedBars).toHaveCount(8);
  await expectLines(phone.pairedBars, chartLines(cast.madrid, cast.barcelona));
});

test("Save and delete a comparison: named, renamed to nothing, then swiped away for good", async ({
  phone,
}) => {
  const saved = phone.button(/Saved \w{3} \d/);
  await phone.saveDerby();
  await expect(saved).toHaveText(/^Derby/);

  await saved.click();
  await phone.nameComparison("Rename", "");
  await phone.back();
  await expect(saved).toHaveText(/^Real Madrid vs Barcelona/);

  await phone.swipeLeft(saved);
  await expect(saved).toBeHidden();

  await phone.relaunch();
  await expect(phone.field("Left team")).toBeVisible();
  await expect(saved).toBeHidden();
});

test("Highlights: grouped by day, newest first, and a card plays its video", async ({
  page,
  phone,
  api,
  cast,
  timezoneId,
}) => {
  const onDevice = (instant) =>
    DateTime.fromISO(instant, { zone: timezoneId, locale: "en" });
  const now = onDevice(cast.highlight.publishedAt);
  function dayHeading(day) {
    if (day.hasSame(now, "day")) return "Today";
    if (day.hasSame(now.minus({ days: 1 }), "day")) return "Yesterday";
    return day.toFormat(day.year === now.year ? "ccc d LLL" : "ccc d LLL y");
  }
  const newestFirst = (await api("/highlights?pageSize=100")).sort(
    (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
  );
  const lines = newestFirst.flatMap((highlight) => {
    const { title, homeTeam, score, awayTeam, durationSec } = highlight;
    const length = Duration.fromObject({ seconds: durationSec }).toFormat(
      "m:ss",
    );
    const published = onDevice(highlight.publishedAt);
    return [
      dayHeading(published),
      `${length} ${title} ${homeTeam} ${score} ${awayTeam} ${published.toFormat("HH:mm")}`,
    ];
  });
  const cards = phone.button(/^Play /);
  const headings = phone.heading(/^(Today|Yesterday|\w{3} \d.*)$/);

  await page.clock.setFixedTime(now.toJSDate());
  await phone.open(SCREENS.Highlights, cast);
  await expectList(cards.or(headings), [...new Set(lines)]);

  const oldest = newestFirst.at(-1);
  await phone.highlightCard(oldest).click();
  await expectPlaying(page, oldest.videoUrl);
});

test("Standings: ordered by points then goal difference, with each team's record", async ({
  phone,
  api,
  cast,
}) => {
  const rows = await api(`/seasons/${cast.season.id}/standings`);
  const ranked = rows.toSorted(
    (a, b) => b.points - a.points || goalDifference(b) - goalDifference(a),
  );

  await phone.open(SCREENS.Leagues, cast);
  await phone.button(`La Liga, Spain, ${cast.season.label}`).click();

  await expect(phone.tableRows).toHaveCount(20);
  await expectLines(phone.tableRows, ranked.map(tableLine));
});

test("Past match: a result opens its score, timeline, lineups and statistics", async ({
  phone,
  api,
  cast,
}) => {
  const results = await api(
    `/seasons/${cast.season.id}/matches?status=finished`,
  );
  const topOfList = results.find(
    ({ matchday }) => matchday === results.at(-1).matchday,
  );
  const match = await api(`/matches/${topOfList.id}`);

  await phone.open(SCREENS.Results, cast);
  await phone.button(matchName(match)).click();

  await expect(
    phone.text(`${match.homeScore} – ${match.awayScore}`),
  ).toBeVisible();
  await expect(
    phone.text(`Full time · Half-time ${match.htHome} – ${match.htAway}`),
  ).toBeVisible();

  await expect(phone.section("Timeline").getByRole("button")).toHaveText(
    match.events.map(({ minute, playerName }) =>
      RegExp(`^${minute}\\D.*${playerName}`),
    ),
  );

  for (const team of [match.homeTeam, match.awayTeam]) {
    await phone.tab(team.name).click();
    await expectLines(
      phone.section("Lineups").getByRole("button"),
      match.lineups
        .filter(({ teamId }) => teamId === team.id)
        .map((entry) => `${entry.shirt} ${entry.playerName} ${entry.position}`),
    );
  }

  const [possession, shots, onTarget, corners, fouls] = match.stats;
  await expectLines(phone.pairedBars, [
    `${possession.home}% Possession ${possession.away}%`,
    `${shots.home} Shots ${shots.away}`,
    `${onTarget.home} Shots on target ${onTarget.away}`,
    `${corners.home} Corners ${corners.away}`,
    `${fouls.home} Fouls ${fouls.away}`,
  ]);
  await expect(phone.text("Not available for this match")).toBeHidden();
});

test("Player search: mül finds players with season stats, and qqqq says No Data", async ({
  phone,
  api,
  cast,
}) => {
  const found = await api("/players?q=mül");
  const { seasonStats } = await api(`/players/${found[0].id}`);
  const results = phone.button(/ · /);

  await phone.open(SCREENS.Players, cast);
  await phone.search("Player name", "mül");
  await expect(results).toContainText(["Müller"]);
  await expectLines(
    results,
    found.map(
      ({ name, team, position, nationality }) =>
        `${name} ${team.name} · ${position} · ${nationality}`,
    ),
  );

  await results.first().click();
  await expect(phone.heading(found[0].name)).toBeVisible();
  expect(seasonStats).not.toEqual([]);
  await expectLines(
    phone.section("Season stats").getByRole("img"),
    seasonStats.flatMap((season) => [
      `${season.appearances} Appearances`,
      `${season.goals} Goals`,
      `${season.assists} Assists`,
      `${season.minutes} Minutes`,
      `${season.yellow} Yellow cards`,
      `${season.red} Red cards`,
    ]),
  );

  await phone.back();
  await phone.search("Player name", "qqqq");
  await expect(phone.text("No Data")).toBeVisible();
});

test.describe(() => {
  test.use({ expectsFailedLoads: true });

  test("Offline search: the banner shows, Search is disabled and recent chips stay", async ({
    phone,
  }) => {
    await phone.start();
    await phone.tab("Players").click();
    await phone.declineTracking();
    await phone.search("Player name", "mül");
    await phone.tab("VS").click();

    await phone.goOffline();
    await phone.tab("Players").click();

    await expect(phone.offlineBanner).toBeVisible();
    await expect(phone.button("Search player name")).toBeDisabled();
    await expect(phone.text("Search needs a connection.")).toBeVisible();
    await expect(phone.button("Search again for mül")).toBeVisible();
  });
});

test("Settings: Share opens the share sheet, and Policy the in-app browser", async ({
  page,
  phone,
}) => {
  await phone.start();
  const sharedTexts = await phone.addShareSheet();

  await phone.chooseSetting("Share");
  await expect
    .poll(() => sharedTexts)
    .toEqual([expect.stringMatching(/^Centrespot: compare any two/)]);

  await phone.chooseSetting("Policy");
  const policy = page.getByTitle("Privacy policy").contentFrame();
  await expect(policy.getByRole("heading", { level: 1 })).toHaveText(
    "Your privacy in Centrespot",
  );
});
