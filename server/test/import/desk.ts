import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { exportSheets } from "@centrespot/server/export/exportSheets";
import {
  ImportRefused,
  type ImportOptions,
} from "@centrespot/server/import/importPaths";
import { startTestService, type TestService } from "../support/service";
import { importSheets, withFolder, type Files } from "../support/sheets";

interface SeasonChoice {
  league?: string;
  label?: string;
}

/** An editor's desk: sheets go in through the import, and come out through the API. */
export class Desk {
  service: TestService;

  /** The flags apply to every import, so that sheets need not repeat their league and season. */
  constructor(private readonly flags: ImportOptions = {}) {}

  async open() {
    this.service = await startTestService();
  }

  close() {
    return this.service.stop();
  }

  get db() {
    return this.service.db;
  }

  /** Quicker than a new database. The content version goes on rising, as the service's cache expects. */
  async clear() {
    const { rows } = await this.db.execute(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'publications'",
    );
    const deletions = rows.map(
      ({ tablename }) => `all_${tablename} as (delete from ${tablename})`,
    );
    await this.db.execute(
      `with ${deletions.join()} insert into publications default values`,
    );
  }

  publish(files: Files, options?: ImportOptions) {
    return importSheets(this.db, files, { ...this.flags, ...options });
  }

  /** The refusal of an import that must fail. */
  async refuse(files: Files, options?: ImportOptions) {
    const outcome = await this.publish(files, options).catch((error) => error);
    if (outcome instanceof ImportRefused) return outcome;
    throw outcome instanceof Error
      ? outcome
      : new Error("The import was not refused");
  }

  exported(): Promise<Record<string, string>> {
    return withFolder({}, async (folder) => {
      await exportSheets(this.db, folder);
      const read = async (name: string) => [
        name,
        await readFile(join(folder, name), "utf8"),
      ];
      return Object.fromEntries(
        await Promise.all((await readdir(folder)).map(read)),
      );
    });
  }

  get(path: string) {
    return this.service.get(path);
  }

  /** With no choice, the first one listed. */
  async season({ league, label }: SeasonChoice = {}) {
    const { id } = (await this.get("/leagues"))
      .filter(({ name }) => !league || name === league)
      .flatMap(({ seasons }) => seasons)
      .find((season) => !label || season.label === label);
    return this.get(`/seasons/${id}`);
  }

  async standings(choice?: SeasonChoice) {
    return this.get(`/seasons/${(await this.season(choice)).id}/standings`);
  }

  /** Such as ["Alder 3", "Birch 0"]. */
  async points(choice?: SeasonChoice) {
    const standings = await this.standings(choice);
    return standings.map(({ team, points }) => `${team.name} ${points}`);
  }

  async matches(choice?: SeasonChoice) {
    return this.get(`/seasons/${(await this.season(choice)).id}/matches`);
  }

  async match(home: string, away: string, choice?: SeasonChoice) {
    const { id } = (await this.matches(choice)).find(
      ({ homeTeam, awayTeam }) =>
        homeTeam.name === home && awayTeam.name === away,
    );
    return this.get(`/matches/${id}`);
  }

  teams(query: string) {
    return this.get(`/teams?q=${encodeURIComponent(query)}`);
  }

  async teamStats(query: string) {
    const [{ id }] = await this.teams(query);
    return this.get(`/teams/${id}/stats`);
  }

  players(query: string) {
    return this.get(`/players?q=${encodeURIComponent(query)}`);
  }

  async player(query: string) {
    const [{ id }] = await this.players(query);
    return this.get(`/players/${id}`);
  }
}
