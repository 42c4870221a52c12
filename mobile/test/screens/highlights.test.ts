import { screen } from "expo-router/testing-library";
import { highlights } from "../../../dev/standIns/content/fixtures";
import { API_URL, launch, relaunch, service } from "../support/app";
import { DAY, MINUTE, SECOND } from "../support/clock";
import {
  goOffline,
  happen,
  pullToRefresh,
  refreshControl,
  scrollTo,
  stayAwayFor,
  tap,
  wait,
} from "../support/gestures";
import type { VideoPlayer } from "../support/phone/video";
import {
  button,
  heading,
  headings,
  labels,
  REFRESH_FAILED,
  text,
  texts,
  viewsWith,
} from "../support/queries";
import { chooseInSettings } from "../support/steps";

const NEWEST = /^Play 0:12, Real Betis .+ Barcelona: Best of the action/;

const cards = () => labels("button", /^Play /);
const titles = () => cards().map((card) => /^Play .+?, (.+?),/.exec(card)[1]);

/** Every title that passes by on the way down, once each. */
async function scrollDown(screens: number) {
  const seen = titles();
  for (let step = 1; step <= screens; step++) {
    await scrollTo(step * 900);
    seen.push(...titles());
  }
  return [...new Set(seen)];
}

function publish(title: string) {
  service.edit(/^\/highlights\?pageSize/, (page) => [
    { ...page[0], id: "h_new", title, publishedAt: new Date().toISOString() },
    ...page.slice(0, -1),
  ]);
}

describe("the list", () => {
  beforeEach(() => launch("/highlights"));

  test("is grouped by day, newest first", () => {
    expect(headings().slice(1, 4)).toEqual([
      "Today",
      "Yesterday",
      "Thu 15 Oct",
    ]);
  });

  test("gives each card its teams, score, duration and publish time", () => {
    expect(cards()[0]).toBe(
      "Play 0:12, Real Betis 2-2 Barcelona: Best of the action, Real Betis 2-2 Barcelona, 10:48",
    );
  });

  test("loads 20 at a time to its end, and mounts only the rows near the screen", async () => {
    expect(service.takeRequests()).toEqual(["/highlights?pageSize=20"]);
    expect(await scrollDown(6)).toHaveLength(45);
    expect(service.takeRequests()).toHaveLength(2);
    expect(cards().length).toBeLessThan(20);
  });

  test("has no repeat and no gap when a highlight arrives during paging", async () => {
    publish("Just in");
    const seen = await scrollDown(6);
    expect(seen.sort()).toEqual(highlights.map(({ title }) => title).sort());

    await scrollTo(2300);
    const aroundThePageBreak = titles();
    expect(aroundThePageBreak).toContain(highlights[19].title);
    expect(aroundThePageBreak).toEqual([...new Set(aroundThePageBreak)]);
  });

  test("keeps its cards when a later page fails, and asks again only on Retry", async () => {
    service.mode = "slow";
    service.takeRequests();
    await scrollDown(2);
    await wait(MINUTE);
    expect(service.takeRequests()).toHaveLength(1);
    expect(text(REFRESH_FAILED)).toBeVisible();
    expect(titles()).toContain(highlights[19].title);

    service.recover();
    await tap("Retry");
    await scrollTo(2700);
    expect(titles()).toContain(highlights[20].title);
  });

  test("spins when pulled, until the new highlight is on top", async () => {
    service.delay("/highlights", SECOND);
    await pullToRefresh();
    expect(refreshControl().refreshing).toBe(true);
    await wait(SECOND);
    expect(refreshControl().refreshing).toBe(false);

    publish("Just in");
    await pullToRefresh();
    expect(titles()).toContain("Just in");
  });

  test("asks for its first page alone when pulled, and pages on from there", async () => {
    await scrollDown(2);
    await scrollTo(0);
    service.takeRequests();
    await pullToRefresh();
    expect(service.takeRequests()).toEqual(["/highlights?pageSize=20"]);
    expect(await scrollDown(3)).toContain(highlights[20].title);
  });

  test("moves its days on when the app returns the next morning", async () => {
    await stayAwayFor(DAY);
    expect(headings()).not.toContain("Today");
    expect(headings()).toContain("Fri 16 Oct");
  });

  test("hides scores on request, in titles and in the player, across a relaunch", async () => {
    await chooseInSettings("Hide scores on highlights");
    await relaunch("/highlights");
    expect(cards()[0]).toContain("Real Betis vs Barcelona");
    expect(cards().join()).not.toMatch(/\d-\d/);
    expect(texts(/\d-\d/)).toHaveLength(0);

    await tap(NEWEST);
    expect(heading(/^Real Betis \?–\? Barcelona/)).toBeVisible();
  });
});

describe("the player", () => {
  const videoView = () => viewsWith("player")[0];
  const player = (): VideoPlayer => videoView().props.player;
  const load = () => happen(() => player().become("readyToPlay"));
  const stall = () => happen(() => player().become("loading"));
  const failure = () => text("Video unavailable");

  beforeEach(async () => {
    service.edit("/highlights", ([newest]) => [
      { ...newest, videoUrl: "/media/newest.mp4" },
    ]);
    await launch("/highlights");
    service.takeRequests();
    await tap(NEWEST);
  });

  test("plays the tapped card's video once it is ready, with no further request", async () => {
    expect(player().source).toBe(`${API_URL}/media/newest.mp4`);
    await load();
    expect(player().playing).toBe(true);
    expect(service.takeRequests()).toEqual([]);
  });

  test("has the system's controls, with fullscreen", () => {
    expect(videoView().props).toMatchObject({
      nativeControls: true,
      fullscreenOptions: { enable: true },
    });
  });

  test("reports an error at once", async () => {
    await happen(() => player().become("error"));
    expect(failure()).toBeVisible();
    expect(button("Retry")).toBeVisible();
  });

  test("waits 15 seconds for the start", async () => {
    await wait(14.5 * SECOND);
    expect(failure()).toBeNull();
    await wait(0.5 * SECOND);
    expect(failure()).toBeVisible();
  });

  test("waits 15 seconds afresh for each stall", async () => {
    for (const next of [load, stall, load, stall]) {
      await next();
      await wait(14.5 * SECOND);
    }
    expect(failure()).toBeNull();
    await wait(0.5 * SECOND);
    expect(failure()).toBeVisible();
  });

  test("while paused never gives up, and never plays on by itself", async () => {
    await load();
    await happen(() => player().pause());
    await stall();
    await wait(MINUTE);
    expect(failure()).toBeNull();

    await load();
    expect(player().playing).toBe(false);
  });

  test("starts again on Retry, with 15 new seconds", async () => {
    await wait(15 * SECOND);
    await tap("Retry");
    await wait(14.5 * SECOND);
    await load();
    expect(player().playing).toBe(true);
  });

  test("plays on through a dropped connection", async () => {
    await load();
    await goOffline();
    expect(player().playing).toBe(true);
  });

  test("is the only screen that may turn", () => {
    const stack = screen.UNSAFE_root.findAllByType("RNSScreen");
    expect(stack.flatMap(({ props }) => props.screenOrientation ?? [])).toEqual(
      ["portrait_up", "default"],
    );
  });
});
