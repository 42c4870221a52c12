import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { MAX_TAB_CELLS, MAX_UNPACKED_BYTES, MEGABYTE } from "../limits";
import { UnreadableFile } from "./grid";

const WORKSHEET = /worksheets\/[^/]+\.xml$/;
const FILLED_CELL = / r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

// Each part is unpacked into a buffer of its declared size, so the sizes can be trusted.
function checkUnpackedSize(archive: Uint8Array): void {
  let total = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  if (total <= MAX_UNPACKED_BYTES) return;
  throw new UnreadableFile(
    `The workbook unpacks to more than the limit of ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Split it into several.`,
  );
}

const columnNumber = (letters: string) =>
  [...letters].reduce(
    (total, letter) => total * 26 + parseInt(letter, 36) - 9,
    0,
  );

// The reader fills in every cell up to the farthest, so one stray value could take all memory.
function checkExtent(xml: string): void {
  let columns = 0;
  for (const [, letters = "", row] of xml.matchAll(FILLED_CELL)) {
    columns = Math.max(columns, columnNumber(letters));
    if (columns * Number(row) <= MAX_TAB_CELLS) continue;
    throw new UnreadableFile(
      `With the cell ${letters}${row}, a tab spans more than the limit of ${MAX_TAB_CELLS.toLocaleString("en")} cells. Delete stray cells, or split the tab.`,
    );
  }
}

/** Holds a workbook to the limits, and turns its error cells (#REF!) into text: the reader would pass them off as empty. */
export function prepareArchive(archive: Uint8Array): Uint8Array {
  checkUnpackedSize(archive);
  const parts = unzipSync(archive);
  for (const [path, bytes] of Object.entries(parts)) {
    if (!WORKSHEET.test(path)) continue;
    const xml = strFromU8(bytes);
    checkExtent(xml);
    parts[path] = strToU8(xml.replace(/ t="e"(?=[^<>]*>)/g, ' t="str"'));
  }
  return zipSync(parts, { level: 0 });
}
