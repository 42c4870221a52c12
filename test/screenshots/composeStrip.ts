import type { Page } from "@playwright/test";
import { PHONE_SIZE } from "../support/Phone";

// The frame is a middle grey, to stand out on a light page and on a dark one.
const STYLE = `
  main { display: flex; gap: 20px; width: max-content; }
  img { width: ${PHONE_SIZE.width}px; border: 4px solid #777; border-radius: 28px; }`;

/** Sets the screens side by side, on a transparent ground. */
export async function composeStrip(
  page: Page,
  screens: Buffer[],
  path: string,
) {
  const pictures = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString("base64")}">`,
  );
  await page.setContent(
    `<style>${STYLE}</style><main>${pictures.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path, omitBackground: true });
}
