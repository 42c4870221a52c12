import { BadCell, type Cell } from "./cell";

const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const WITH_THOUSANDS = /^[1-9]\d{0,2}[,.' ]\d{3}$/;

function toNumber(text: string): number {
  const plain = text.normalize("NFKC").replace(/^[−–]/, "-").replace(",", ".");
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

export const wholeNumber =
  (min: number, max: number): Cell<number> =>
  (text) => {
    const grouped = max >= 1000 && WITH_THOUSANDS.test(text);
    const value = toNumber(grouped ? text.replace(/\D/, "") : text);
    // Adding 0 turns -0 into 0.
    if (Number.isInteger(value) && value >= min && value <= max)
      return value + 0;
    throw new BadCell(`is not a whole number from ${min} to ${max}.`);
  };

export const percentage: Cell<number> = (text) => {
  const value = toNumber(text.replace(/ ?%$/, ""));
  if (value >= 0 && value <= 100) return value;
  throw new BadCell("is not a percentage from 0 to 100.");
};

const SECONDS_IN_A_DAY = 86_400;

/** In seconds, from "272", "4:32" or "0:04:32". */
export const duration: Cell<number> = (text) => {
  const seconds = /^\d+(:[0-5]\d){1,2}$/.test(text)
    ? text.split(":").reduce((total, part) => total * 60 + Number(part), 0)
    : toNumber(text);
  if (Number.isInteger(seconds) && seconds > 0 && seconds < SECONDS_IN_A_DAY) {
    return seconds;
  }
  throw new BadCell("is not a duration. Write it like 4:32, or in seconds.");
};
