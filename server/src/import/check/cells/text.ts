import { foldName } from "@centrespot/core/names/fold";
import { IANAZone } from "luxon";
import { MAX_CELL_LENGTH, MAX_NAME_LENGTH } from "../../limits";
import { BadCell, type Cell } from "./cell";

const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

const textUpTo =
  (limit: number): Cell<string> =>
  (text) => {
    if (text.length > limit) {
      throw new BadCell(`is longer than ${limit} characters. Shorten it.`);
    }
    if (SPREADSHEET_ERROR.test(text)) {
      throw new BadCell("is a spreadsheet error. Mend the cell's formula.");
    }
    if (/[\p{Cc}\p{Cs}]/u.test(text)) {
      throw new BadCell("holds a control character. Type it again.");
    }
    return text;
  };

export const prose = textUpTo(MAX_CELL_LENGTH);
export const label = textUpTo(MAX_NAME_LENGTH);

export const name: Cell<string> = (text) => {
  if (/[\p{L}\p{N}]/u.test(text)) return label(text);
  throw new BadCell("is not a name. A name has a letter or a digit.");
};

export const listOf =
  <Item>(item: Cell<Item>): Cell<Item[]> =>
  (text) =>
    text
      .split("|")
      .map((part) => part.trim())
      .filter(Boolean)
      .map((part) => item(part));

/** One of the values, or another word for one, in any case and punctuation. */
export function oneOf<const Value extends string>(
  values: readonly Value[],
  synonyms: Record<string, NoInfer<Value>> = {},
): Cell<Value> {
  const meanings = new Map([
    ...values.map((value) => [foldName(value), value] as const),
    ...Object.entries(synonyms),
  ]);
  return (text) => {
    const value = meanings.get(foldName(text));
    if (value !== undefined) return value;
    throw new BadCell(`is not known. Use one of: ${values.join(", ")}.`);
  };
}

const answer = oneOf(["yes", "no"], {
  y: "yes",
  true: "yes",
  1: "yes",
  n: "no",
  false: "no",
  0: "no",
});
export const yesOrNo: Cell<boolean> = (text) => answer(text) === "yes";

export const color: Cell<string> = (text) => {
  const digits = /^#?([\da-f]{6})$|^#([\da-f]{3})$/.exec(text.toLowerCase());
  if (!digits) throw new BadCell("is not a colour. Write it like #c8102e.");
  return `#${digits[1] ?? digits[2]?.replace(/./g, "$&$&")}`;
};

export const mediaAddress: Cell<string> = (text) => {
  const isRemote = /^https:\/\//i.test(text) && URL.canParse(text);
  const isOurs = /^\/media\/./.test(text) && !text.split("/").includes("..");
  if (isRemote || isOurs) return prose(text);
  throw new BadCell(
    "is not a media address. Start it with https://, or with /media/ for a file under MEDIA_DIR.",
  );
};

export const timeZone: Cell<string> = (text) => {
  // Abbreviations mislead: to the system, BST is Bangladesh.
  if (/\/|^UTC$/i.test(text) && IANAZone.isValidZone(text)) return text;
  throw new BadCell("is not a time zone. Write it like Europe/London.");
};
