type Theme = "light" | "dark";

const LIGHT =
  "color-scheme: light; --page: #fff; --ink: #1d1d1d; --surface: #eee; --secondary: #555; --rule: #aaa;";
const DARK =
  "color-scheme: dark; --page: #1d1d1d; --ink: #fff; --surface: #2e2e2e; --secondary: #aaa; --rule: #555;";

const STYLE = `
  :root { ${LIGHT} }
  :root.dark { ${DARK} }
  @media (prefers-color-scheme: dark) { :root:not(.light) { ${DARK} } }
  body {
    max-width: 40rem; margin: 0 auto; padding: 16px 12px 48px;
    background: var(--page); color: var(--ink);
    font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
  }
  h1, h2 {
    font-family: Oswald, "Avenir Next Condensed", "Roboto Condensed", sans-serif-condensed, "Arial Narrow", sans-serif;
    font-weight: 600; line-height: 1.2;
  }
  h1 { margin: 0 0 12px; font-size: 1.75rem; }
  h2 { margin: 28px 0 12px; padding-bottom: 6px; border-bottom: 1px solid var(--rule); font-size: 1.375rem; }
  p, ul { margin: 0 0 12px; }
  ul { padding-left: 20px; }
  li + li { margin-top: 4px; }
  li::marker { color: var(--secondary); }
  .summary { padding: 12px; border-radius: 8px; background: var(--surface); }
`;

const POLICY = /* HTML */ `
  <h1>Your privacy in Centrespot</h1>
  <p class="summary">
    <strong>No account and no analytics.</strong> Your history stays on your
    device, and the app sends only what it needs to fetch the football that you
    ask for.
  </p>

  <h2>Kept on your device</h2>
  <ul>
    <li>Your saved comparisons, with their figures</li>
    <li>Your recent searches</li>
    <li>The teams that you follow</li>
    <li>Your choices of appearance and of hiding scores</li>
    <li>Whether you have seen the welcome screen</li>
    <li>Your ad consent choice and the time of the last full-screen ad</li>
    <li>A copy of content, limited in size, to read offline for 24 hours</li>
    <li>Cached pictures</li>
  </ul>
  <p>On an iPhone or iPad, your own device backups may include these.</p>

  <h2>Sent to our service</h2>
  <p>
    The app sends our content service the text that you search for, and the ids
    of what you open or follow. Like any request on the internet, each one
    carries your network address. None carries a name, a cookie or a device
    identifier.
  </p>

  <h2>Kept by our service</h2>
  <p>
    Its logs can hold the time and kind of a request, such as a player search,
    with how it ended and how long it took. They hold no search text, no ids and
    no network addresses.
  </p>
  <p>
    In memory only, it counts the requests from each network address, to limit
    abuse, and keeps recent questions with their answers, to reply faster. The
    questions are not linked to who asked, and nothing about you is written to
    its database.
  </p>

  <h2>Pictures and videos</h2>
  <p>
    Crests, photos and highlights load from the addresses that our editors give.
    When one is on another site, that site sees your network address and which
    file you load, under its own policy.
  </p>

  <h2>Advertising</h2>
  <p>
    This release has no ad network. A version that has one asks for your consent
    before the first ad, and shows only non-personalised ads if you decline.
  </p>

  <h2>Removing your data</h2>
  <p>
    <strong>Clear history</strong>, in Settings, removes your saved comparisons,
    their figures and your recent searches. To remove everything, delete the app
    or, in a browser, clear this site's data.
  </p>
`;

/** Without a theme, the page follows the device's. */
export const policyPage = (theme?: Theme) =>
  /* HTML */ `<!doctype html>
    <html lang="en" class="${theme ?? ""}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Centrespot privacy policy</title>
        <link rel="icon" href="data:," />
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>${POLICY}</main>
      </body>
    </html>`;
