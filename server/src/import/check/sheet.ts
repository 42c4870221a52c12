import type { Place } from "../problems";
import type { LeagueHint } from "../read/grid";
import type { Column, COLUMNS, SheetKind } from "./columns";

export interface RowPlace extends Required<Place> {
  /** Some cell could not be read, so an empty value proves nothing. */
  flawed: boolean;
}

type Values<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends Column<infer Value>
    ? Value
    : never;
};

export type Row<Kind extends SheetKind> = RowPlace &
  Values<(typeof COLUMNS)[Kind]>;

export interface Sheet<Kind extends SheetKind = SheetKind> {
  file: string;
  kind: Kind;
  rows: Row<Kind>[];
  ignoredColumns: string[];
  leagueHint?: LeagueHint;
}

export function sheetsOf<Kind extends SheetKind>(
  sheets: readonly Sheet[],
  ...kinds: Kind[]
): Sheet<Kind>[] {
  return sheets.filter((sheet): sheet is Sheet & Sheet<Kind> =>
    kinds.some((kind) => kind === sheet.kind),
  );
}

export function rowsOf<Kind extends SheetKind>(
  sheets: readonly Sheet[],
  ...kinds: Kind[]
): Row<Kind>[] {
  return sheetsOf(sheets, ...kinds).flatMap((sheet) => sheet.rows);
}

/** A row that takes its record away creates nothing else either. */
export function isRemoval(row: { remove?: boolean; status?: string }): boolean {
  return row.remove === true || row.status === "cancelled";
}

export function isKept(row: { remove?: boolean; status?: string }): boolean {
  return !isRemoval(row);
}
