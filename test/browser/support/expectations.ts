import { expect, type Locator, type Page } from "@playwright/test";

const ICONS_AND_SPACES = /[\p{Private_Use}\s]+/gu;

const asLine = (text: string) => text.replace(ICONS_AND_SPACES, " ").trim();

/** Checks what the eye reads in each element, taken as one line. */
export function expectLines(elements: Locator, lines: unknown[]) {
  const read = async () => (await elements.allInnerTexts()).map(asLine);
  return expect.poll(read).toEqual(lines);
}

/** Checks what a screen reader says for each element. */
export function expectNames(elements: Locator, names: RegExp[]) {
  const read = () =>
    elements.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
  return expect
    .poll(read)
    .toEqual(names.map((name) => expect.stringMatching(name)));
}

/** Checks every line of a virtualised list, scrolling from each to the next. */
export async function expectList(rows: Locator, lines: string[]) {
  for (const [index, line] of [...lines, undefined].entries()) {
    await expect.poll(() => lineAfter(rows, lines[index - 1])).toBe(line);
  }
}

/** Recycled rows are in no order in the document, so this goes by where they are drawn. */
function lineAfter(rows: Locator, line: string | undefined) {
  return rows.evaluateAll(
    (mounted: HTMLElement[], [above, gaps]) => {
      mounted.sort(
        (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
      );
      const lines = mounted.map((row) =>
        row.innerText.replace(gaps, " ").trim(),
      );
      const index = lines.indexOf(above);
      mounted[index]?.scrollIntoView({ block: "center" });
      return lines[index + 1];
    },
    [line, ICONS_AND_SPACES] as const,
  );
}

/** Frames are decoded and the clock moves on, which a video that has only loaded does not show. */
export async function expectPlaying(page: Page, videoUrl: string) {
  const video = page.locator(`video[src$="${videoUrl}"]`);
  const isPlaying = (player: HTMLVideoElement) =>
    player.currentTime > 0.2 &&
    player.getVideoPlaybackQuality().totalVideoFrames > 1;
  await expect.poll(() => video.evaluate(isPlaying)).toBe(true);
}

export function expectTheme(page: Page, theme: "light" | "dark") {
  const ground = { light: "rgb(255, 255, 255)", dark: "rgb(29, 29, 29)" };
  return expect(page.locator("body")).toHaveCSS(
    "background-color",
    ground[theme],
  );
}
