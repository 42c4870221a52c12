import { launch, service } from "../support/app";
import { fill, goOffline, pullToRefresh, tap } from "../support/gestures";
import { labelled, labels, text } from "../support/queries";

const FILTER_LABEL = "Find a season";

const getSeasonLabels = () => labels("button", /\d{4}/);

function addTurkishLeague(leagues) {
  const seasons = Array.from({ length: 20 }, (_, index) => ({
    id: `s_turkey_${index}`,
    label: String(2019 - index),
    isCurrent: false,
  }));
  return [
    ...leagues,
    { id: "l_turkey", name: "Süper Lig", country: "Turkey", seasons },
  ];
}

test("a short season list has no filter field", async () => {
  await launch("/leagues");
  expect(getSeasonLabels()).toHaveLength(3);
  expect(labelled(FILTER_LABEL)).toBeNull();
});

describe("the filter of a long season list", () => {
  beforeEach(async () => {
    service.edit("/leagues", addTurkishLeague);
    await launch("/leagues");
  });

  test.each([
    ["bundes", "Bundesliga, Germany, 2026/27"],
    ["GERMANY", "Bundesliga, Germany, 2026/27"],
    ["spain 2025/26", "La Liga, Spain, 2025/26"],
    ["2004 super", "Süper Lig, Turkey, 2004"],
  ])("matches %j to %s", async (query, expectedLabel) => {
    await fill(FILTER_LABEL, query);
    expect(getSeasonLabels()).toEqual([expectedLabel]);
  });

  test("shows a hint when no season matches", async () => {
    await fill(FILTER_LABEL, "zzqx");
    expect(text(/^Try again with another league/)).toBeVisible();
  });

  test("restores the list when it is cleared", async () => {
    const expectedLabels = getSeasonLabels();
    await fill(FILTER_LABEL, "bundes");
    await tap("Clear text");
    expect(getSeasonLabels()).toEqual(expectedLabels);
  });

  test("works offline", async () => {
    await goOffline();
    await fill(FILTER_LABEL, "bundes");
    expect(getSeasonLabels()).toEqual(["Bundesliga, Germany, 2026/27"]);
  });

  test("stays editable when a refresh shortens the list", async () => {
    await fill(FILTER_LABEL, "bundes");
    service.recover();
    await pullToRefresh();
    expect(labelled(FILTER_LABEL)).toHaveDisplayValue("bundes");
  });
});
