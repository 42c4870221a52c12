import { foldName } from "@centrespot/core/names/fold";
import { groupBy } from "@centrespot/core/rules/collections";

export interface Named {
  name: string;
  aliases: string[];
}

export function namesOf({ name, aliases }: Named): string[] {
  return [name, ...aliases];
}

/**
 * A record's names after a row. A row that calls it by one of its aliases does
 * not rename it, and a former name stays as an alias, so older files still import.
 */
export function namesAfter(
  record: Named,
  rowName: string,
  rowAliases: string[] | null | undefined,
  keyOf: (name: string) => string = foldName,
): Named {
  const has = (names: string[], name: string) =>
    names.some((other) => keyOf(other) === keyOf(name));
  const added = rowAliases ?? [];
  const kept = rowAliases === null ? [] : record.aliases;
  const isRespelling = has([record.name], rowName);
  const byAlias =
    !isRespelling && has(kept, rowName) && !has(added, record.name);
  const name = byAlias ? record.name : rowName;
  const former = isRespelling ? [] : [record.name.replace(/ ?\| ?/g, " ")];

  const spellings = groupBy([...added, ...kept, ...former], foldName);
  spellings.delete(foldName(name));
  return {
    name,
    aliases: [...spellings.values()].map(([alias]) => alias).sort(),
  };
}
