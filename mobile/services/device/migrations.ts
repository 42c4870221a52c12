import type { DeviceDatabase } from "./DeviceDatabase";

/** A released step never changes: add another. The file's user_version counts those applied. */
export const MIGRATIONS = [
  `
  create table prefs (
    id integer primary key check (id = 1),
    onboarded integer not null default 0,
    adConsent text not null default 'unknown',
    lastInterstitialAt text,
    appearance text not null default 'system',
    hideScores integer not null default 0
  );
  insert into prefs (id) values (1);

  create table savedComparisons (
    id text primary key,
    name text,
    leftTeamId text not null,
    rightTeamId text not null,
    leftName text not null,
    rightName text not null,
    createdAt text not null,
    updatedAt text not null,
    figures text,
    unique (leftTeamId, rightTeamId)
  );

  create table recentSearches (
    id text primary key,
    kind text not null,
    query text not null,
    foldedQuery text not null,
    at text not null,
    unique (kind, foldedQuery)
  );

  create table followedTeams (
    id text primary key,
    name text not null,
    shortName text not null,
    country text not null,
    crestUrl text,
    color text
  );

  create table replies (
    key text primary key,
    bytes integer not null,
    value text not null
  );
  `,
];

export async function migrate(
  db: DeviceDatabase,
  steps = MIGRATIONS,
): Promise<void> {
  const [file] = await db.getAllAsync<{ user_version: number }>(
    "pragma user_version",
    [],
  );
  for (const [index, step] of steps.entries()) {
    if (index < (file?.user_version ?? 0)) continue;
    await db.withTransactionAsync(() =>
      db.execAsync(`${step}; pragma user_version = ${index + 1}`),
    );
  }
}
