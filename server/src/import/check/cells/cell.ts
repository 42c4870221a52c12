import type { DateOrder } from "../../options";

/** Reads one cell's tidied text, or throws `BadCell`. */
export type Cell<Value> = (text: string, dateOrder?: DateOrder) => Value;

/** Its message goes on from the quoted value: `"x" is not a number.` */
export class BadCell extends Error {}

/** An empty cell leaves what is stored, so this is how an editor clears it. */
export const CLEAR = "(none)";

/** Text that a spreadsheet would run. The export puts an apostrophe before it, and the import takes that off. */
export const FORMULA_START = /^'*[=+\-@]/;

const STANDS_FOR_EMPTY = /^([-–—?]*|n\/a|tb[acd])$/i;

export function tidy(raw: string): string {
  return raw
    .normalize("NFC")
    .replace(/[\0\u00ad\u200b\u200e\u200f]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** What a cell says, or undefined when it says nothing. */
export function contentOf(raw: string): string | undefined {
  const text = tidy(raw);
  if (STANDS_FOR_EMPTY.test(text)) return undefined;
  return FORMULA_START.test(text) ? text.replace(/^'/, "") : text;
}
