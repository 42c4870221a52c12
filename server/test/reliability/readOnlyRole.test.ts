import { expect, onTestFinished, test } from "vitest";
import { serveForestLeague } from "../support/forestLeague";
import { startApp } from "../support/service";

/** Makes no role, since the tests' login may not be allowed to. */
async function selectOnlyUrl({ db, databaseUrl }) {
  await db.execute(`
    revoke all on all tables in schema public from current_user;
    grant select on all tables in schema public to current_user`);
  const { rows } = await db.execute("show is_superuser");
  // Grants do not bind a superuser, who can take PostgreSQL's own reading role instead.
  const role = rows[0].is_superuser === "on" ? "pg_read_all_data" : "none";

  const url = new URL(databaseUrl);
  url.searchParams.set(
    "options",
    `-c role=${role} -c default_transaction_read_only=on`,
  );
  return url.href;
}

test("every route answers under a role that can only SELECT, in read-only transactions as on a replica", async () => {
  const forest = await serveForestLeague();
  onTestFinished(forest.stop);
  const { app } = await startApp({ DATABASE_URL: await selectOnlyUrl(forest) });
  onTestFinished(() => app.close());

  const { rows } = await app.db.execute(`
    select has_table_privilege('teams', 'insert, update, delete') as "mayWrite",
      current_setting('transaction_read_only') as "readOnly"`);
  expect(rows).toEqual([{ mayWrite: false, readOnly: "on" }]);

  for (const path of [...Object.values(forest.paths), "/health"]) {
    expect((await app.inject(path)).json()).toEqual(await forest.get(path));
  }
});
