import { screen } from "expo-router/testing-library";
import { launch, service } from "../support/app";
import { SECOND } from "../support/clock";
import {
  goOffline,
  goOnline,
  pullToRefresh,
  tap,
  wait,
} from "../support/gestures";
import {
  labelled,
  OFFLINE_BANNER,
  text,
  texts,
  UNREACHABLE,
} from "../support/queries";
import { EVERYTHING } from "../support/service";
import { CHART, MATCH, PLAYER, SEASON, TEAM } from "../support/steps";

const RIVALS = `${PLAYER}/versus/p_ismael_tejada`;
const VIDEO = "/highlight/h_1";

const isLoading = () => screen.queryAllByLabelText("Loading").length > 0;

describe.each`
  name                   | link             | page          | requests | content
  ${"VS"}                | ${"/"}           | ${null}       | ${1}     | ${/^Barcelona, Real/}
  ${"Comparison"}        | ${CHART}         | ${null}       | ${4}     | ${/^Points per game/}
  ${"Highlights"}        | ${"/highlights"} | ${null}       | ${1}     | ${/, 10:48$/}
  ${"Highlight player"}  | ${VIDEO}         | ${null}       | ${1}     | ${"Loading video"}
  ${"Leagues"}           | ${"/leagues"}    | ${null}       | ${1}     | ${/^Bundesliga/}
  ${"Standings"}         | ${SEASON}        | ${null}       | ${2}     | ${/^6th, Getafe/}
  ${"Results"}           | ${SEASON}        | ${"Results"}  | ${1}     | ${/^Real Madrid 3, Get/}
  ${"Fixtures"}          | ${SEASON}        | ${"Fixtures"} | ${1}     | ${/^Barcelona, Real/}
  ${"Leaders"}           | ${SEASON}        | ${"Leaders"}  | ${1}     | ${/7 goals$/}
  ${"Match"}             | ${MATCH}         | ${null}       | ${1}     | ${/^Minute 12/}
  ${"Team"}              | ${TEAM}          | ${null}       | ${3}     | ${"Position: 1st"}
  ${"Player"}            | ${PLAYER}        | ${null}       | ${1}     | ${"Goals: 7"}
  ${"Player comparison"} | ${RIVALS}        | ${null}       | ${2}     | ${/^Goals: /}
`("$name", ({ link, page, requests, content }) => {
  /** Opens the screen cold from its link, with the trouble starting just before. */
  async function openWhen(trouble: () => unknown) {
    if (page) await launch(link);
    service.takeRequests();
    await trouble();
    await (page ? tap(page) : launch(link));
  }

  test("shows that it is loading, and then its content after one round of requests", async () => {
    await openWhen(() => service.delay(EVERYTHING, SECOND));
    expect(isLoading()).toBe(true);
    expect(service.takeRequests()).toHaveLength(requests);

    await wait(SECOND);
    expect(labelled(content)).toBeVisible();
    expect(isLoading()).toBe(false);
    expect(service.takeRequests()).toEqual([]);
  });

  test("says when it can't reach the server, and one Retry loads all of it", async () => {
    await openWhen(() => (service.mode = "failing"));
    expect(text(UNREACHABLE)).toBeVisible();
    expect(text("No Data")).toBeNull();

    service.recover();
    await tap("Retry");
    expect(labelled(content)).toBeVisible();
    expect(texts(UNREACHABLE)).toHaveLength(0);
  });

  test("says when it is offline, and loads by itself once it is not", async () => {
    await openWhen(goOffline);
    expect(text(OFFLINE_BANNER)).toBeVisible();
    expect(text("You're offline")).toBeVisible();
    expect(service.takeRequests()).toEqual([]);

    await goOnline();
    expect(labelled(content)).toBeVisible();
    expect(text(OFFLINE_BANNER)).toBeNull();
  });
});

describe("with nothing published", () => {
  beforeEach(() => {
    service.mode = "empty";
  });

  test.each([
    ["/", /^No match is scheduled/],
    ["/highlights", "No Data"],
    ["/leagues", "No Data"],
    [CHART, "No meetings"],
    [TEAM, "No players are listed."],
    [PLAYER, /^No season figures/],
  ])("%s reads %s", async (link, words) => {
    await launch(link);
    expect(text(words)).toBeVisible();
  });

  test.each(["Standings", "Results", "Fixtures", "Leaders"])(
    "%s reads No Data",
    async (page) => {
      await launch(SEASON);
      await tap(page);
      expect(text("No Data")).toBeVisible();
    },
  );

  test("a player comparison has dashes, not zeros", async () => {
    await launch(RIVALS);
    expect(
      labelled("Goals: Álvaro Montalbán –, Ismael Tejada –"),
    ).toBeVisible();
  });
});

test.each([
  "/compare/t_rma/removed",
  "/highlight/removed",
  "/season/removed",
  "/match/removed",
  "/team/removed",
  "/player/removed",
  `${PLAYER}/versus/removed`,
])("%s reads No longer available, and Back leads to VS", async (link) => {
  await launch(link);
  expect(text("No longer available")).toBeVisible();

  await tap("Back");
  expect(labelled("Left team")).toBeVisible();
});

test.each(["/", "/leagues", CHART, SEASON, MATCH, TEAM, PLAYER])(
  "a pull on %s asks for all of it again",
  async (link) => {
    await launch(link);
    const firstRound = service.takeRequests();
    await pullToRefresh();
    expect(service.takeRequests()).toEqual(firstRound);
  },
);
