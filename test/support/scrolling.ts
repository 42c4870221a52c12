import type { Page } from "@playwright/test";

/** The list or page that scrolls under the middle of the screen. */
export function findScroller(page: Page) {
  return page.evaluateHandle(() => {
    const scroller = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === "auto");
    if (!scroller) throw new Error("Nothing scrolls here");
    return scroller;
  });
}

/** Scrolls down by most of a screen and lets it draw. Returns false at the end. */
export async function scrollOn(page: Page): Promise<boolean> {
  const scroller = await findScroller(page);
  return scroller.evaluate(async (list) => {
    const before = list.scrollTop;
    list.scrollTop += list.clientHeight * 0.8;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    return list.scrollTop > before;
  });
}
