import Papa from "papaparse";
import { beforeEach, expect, it } from "vitest";
import { placesOf, results, useDesk } from "./useDesk";

const desk = useDesk();
beforeEach(() => desk.publish(results("Alder,Birch,2,1")));

const createHighlightSheet = (cells = {}) => ({
  "highlights.csv": Papa.unparse([
    {
      title: "The derby",
      home: "Alder",
      away: "Birch",
      thumbnail_url: "/media/derby.jpg",
      video_url: "/media/derby.mp4",
      duration: "4:32",
      published_at: "2025-08-16 19:30",
      ...cells,
    },
  ]),
});
const listHighlights = () => desk.get("/highlights");

it("links to its match, in the league's zone, and follows a corrected score", async () => {
  await desk.publish(createHighlightSheet());
  await desk.publish(results("Alder,Birch,3,1"));
  const [{ id }] = await desk.matches();
  expect(await listHighlights()).toMatchObject([
    {
      matchId: id,
      score: "3-1",
      durationSec: 272,
      publishedAt: "2025-08-16T18:30:00.000Z",
    },
  ]);
});

it("keeps a score that its sheet gave", async () => {
  await desk.publish(createHighlightSheet({ score: "1:0" }));
  await desk.publish(results("Alder,Birch,3,1"));
  expect(await listHighlights()).toMatchObject([{ score: "1-0" }]);
});

it("outlives its match", async () => {
  await desk.publish(createHighlightSheet());
  await desk.publish({ "matches.csv": "home,away,remove\nAlder,Birch,yes" });
  expect(await listHighlights()).toMatchObject([
    { matchId: null, score: null },
  ]);
});

it.each([
  { title: "The big derby" },
  { video_url: "https://example.com/derby.mp4" },
  { published_at: "2025-08-17T08:00Z" },
])("keeps its id through the correction %o", async (correction) => {
  await desk.publish(createHighlightSheet());
  const [{ id }] = await listHighlights();
  expect(
    (await desk.publish(createHighlightSheet(correction))).counts.highlights
      .changed,
  ).toBe(1);
  expect(await listHighlights()).toMatchObject([{ id }]);
});

it("stands beside another of the same match, and is removed alone", async () => {
  await desk.publish(createHighlightSheet());
  await desk.publish(
    createHighlightSheet({
      title: "Every goal",
      video_url: "/media/goals.mp4",
    }),
  );
  await desk.publish(createHighlightSheet({ remove: "yes" }));
  expect(await listHighlights()).toMatchObject([{ title: "Every goal" }]);
});

it.each([
  "http://example.com/derby.mp4",
  "javascript:alert(1)",
  "/media/../.env",
])("refuses the address %s", async (video_url) => {
  const { problems } = await desk.refuse(createHighlightSheet({ video_url }));
  expect(placesOf(problems)).toEqual(["highlights.csv 2 video_url"]);
});

const LEAGUE_WITH_CREDIT = {
  "leagues.csv": "league,credit\nForest League,The county archive",
};

it("gets a credit that is added to its league later", async () => {
  await desk.publish(createHighlightSheet());
  await desk.publish(LEAGUE_WITH_CREDIT);
  expect(await listHighlights()).toMatchObject([
    { credit: "The county archive" },
  ]);
});

it("loses its credit when its league is removed", async () => {
  await desk.publish({ ...LEAGUE_WITH_CREDIT, ...createHighlightSheet() });
  await desk.publish({ "leagues.csv": "league,remove\nForest League,yes" });
  expect(await listHighlights()).toMatchObject([
    { matchId: null, credit: null },
  ]);
});
