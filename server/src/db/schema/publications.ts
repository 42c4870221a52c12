import { integer, pgTable } from "drizzle-orm/pg-core";
import { instant } from "../columns";

/** One row per import that changed something. The highest is the content version. */
export const publications = pgTable("publications", {
  version: integer().primaryKey().generatedAlwaysAsIdentity(),
  publishedAt: instant().notNull().defaultNow(),
});
