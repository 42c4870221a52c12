import type { Scheme } from "constants/theme";

/** A browser view does not go through the adapter, so this page is its own address. */
export function standInPolicyPage(scheme: Scheme): string {
  const page = `<meta name="viewport" content="width=device-width">
    <meta name="color-scheme" content="${scheme}">
    <p style="font: 16px sans-serif">The content service serves the policy. Start it with <code>npm run dev</code>.</p>`;
  return `data:text/html,${encodeURIComponent(page)}`;
}
