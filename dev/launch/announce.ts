import { networkInterfaces } from "node:os";
import { styleText } from "node:util";
import { toQR } from "toqr";

const QR_MARGIN = 2;
// A character holds two of the code's cells, one above the other.
const CELL_PAIRS = " ▄▀█";

function drawQrCode(link: string): string {
  const cells = toQR(link);
  const size = Math.sqrt(cells.length);
  const cell = (row: number, column: number) =>
    column >= 0 && column < size ? (cells[row * size + column] ?? 0) : 0;
  const places = Array.from(
    { length: size + 2 * QR_MARGIN },
    (_, index) => index - QR_MARGIN,
  );
  return places
    .filter((row) => row % 2 === 0)
    .map((row) =>
      places.map(
        (column) => CELL_PAIRS[2 * cell(row, column) + cell(row + 1, column)],
      ),
    )
    .map((line) => styleText(["black", "bgWhiteBright"], line.join("")))
    .join("\n");
}

/** Says where to open the app, with a code for a phone to scan when there is a terminal. */
export function announce(port: number, content: string): void {
  const phoneLinks = Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses)
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${port}`);
  const [firstLink] = phoneLinks;
  if (firstLink && process.stdout.isTTY)
    console.log(`\n${drawQrCode(firstLink)}`);
  console.log(`
Centrespot is ready. Ctrl-C stops it.

  In a browser   http://localhost:${port}
  In Expo Go     ${phoneLinks.join(" or ") || "once this computer is on a network"}
  Content        ${content}
`);
}
