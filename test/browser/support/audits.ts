// Each audit lists what is wrong with the page as it stands, so an empty list is a pass.
import type { Page } from "@playwright/test";
import axe from "axe-core";

const TOUCH_TARGET = 44;
const CONTROLS =
  "button, a[href], input, [role=button], [role=tab], [role=radio], [role=switch]";

/** Runs in the page. axe would read only part of a card that a list's edge cuts through. */
function runAxe(): Promise<axe.AxeResults> {
  const bottomOf = (element) => element.getBoundingClientRect().bottom;
  const exclude = [...document.querySelectorAll("div")]
    .filter((element) => getComputedStyle(element).overflowY === "auto")
    .flatMap((list) =>
      [...list.querySelectorAll("button")].filter(
        (card) => bottomOf(card) > bottomOf(list),
      ),
    );
  return window.axe.run(
    { exclude },
    { iframes: false, resultTypes: ["violations"] },
  );
}

export async function seriousAxeFindings(page: Page) {
  const findings = [];
  for (const frame of page.frames()) {
    await frame.evaluate(axe.source);
    const { violations } = await frame.evaluate(runAxe);
    findings.push(
      ...violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        ),
    );
  }
  return findings;
}

export function smallTargets(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((one) => Math.min(one.offsetWidth, one.offsetHeight) < least)
          .map(
            (one) => `${one.ariaLabel}: ${one.offsetWidth}x${one.offsetHeight}`,
          ),
      TOUCH_TARGET,
    );
}

export function unnamedControls(page: Page) {
  return page
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter(({ ariaLabel }) => !ariaLabel?.trim())
        .map(({ outerHTML }) => outerHTML),
    );
}

/** Text and controls that cross the screen's edge, other than in a strip made to scroll sideways. */
export function sidewaysOverflow(page: Page) {
  return page
    .locator(`[dir=auto], svg, video, ${CONTROLS}`)
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const inStrip = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflow === "auto hidden" ||
          inStrip(element.parentElement));
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return (left < -1 || right > innerWidth + 1) && !inStrip(element);
        })
        .map((element) => element.textContent || element.outerHTML);
    });
}

/** From the next load on, lists every CSS animation or transition that starts, however briefly it runs. */
export async function recordAnimations(page: Page) {
  const started: string[] = [];
  await page.exposeFunction("noteAnimation", (note) => started.push(note));
  await page.addInitScript(() => {
    for (const type of ["animationstart", "transitionstart"]) {
      addEventListener(type, ({ target }) =>
        window.noteAnimation(`${type}: ${target.cloneNode().outerHTML}`),
      );
    }
  });
  return started;
}
