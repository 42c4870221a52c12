import type { Transaction } from "../../db/connection";
import type { Sheet } from "../check/sheet";
import type { Drafts } from "../compare/drafts";
import type { ImportOptions } from "../options";
import type { Problems } from "../problems";

/** What every step of resolving works with. Steps read the database, and write only to the drafts. */
export interface Context {
  tx: Transaction;
  drafts: Drafts;
  /** In the order given, so a later one wins. */
  sheets: readonly Sheet[];
  options: ImportOptions;
  problems: Problems;
}
