import type { DateOrder } from "../options";
import { BadCell, CLEAR } from "./cells/cell";
import type { Column } from "./columns";

export interface Reading {
  value?: unknown;
  fault?: string;
}

const QUOTED_LENGTH = 60;

function quote(text: string): string {
  const shown =
    text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
  return JSON.stringify(shown);
}

export function readCell(
  { cell, need }: Column,
  text: string | undefined,
  dateOrder?: DateOrder,
): Reading {
  if (text === undefined) {
    return need === "required"
      ? { fault: "The cell is empty. Fill it in." }
      : {};
  }
  if (text.toLowerCase() === CLEAR) {
    return need === "clearable"
      ? { value: null }
      : { fault: `${CLEAR} cannot clear this column. Give it a value.` };
  }
  try {
    return { value: cell(text, dateOrder) };
  } catch (error) {
    if (!(error instanceof BadCell)) throw error;
    return { fault: `${quote(text)} ${error.message}` };
  }
}
