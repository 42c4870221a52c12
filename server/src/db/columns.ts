import { customType, jsonb, timestamp } from "drizzle-orm/pg-core";

/** Text compared byte by byte: faster in an index, and the same in every locale. */
export const key = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

export const names = () => jsonb().$type<string[]>().notNull();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
