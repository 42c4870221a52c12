import { isRemoval, rowsOf } from "../../check/sheet";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { belongingsOf } from "./belongings";
import { clubsOfRow } from "./teamRows";

/** A club's results are its opponents' too, so it can go only once it has none. */
export async function removeClubs(
  { drafts, sheets, problems }: Context,
  { clubs }: Directories,
): Promise<void> {
  for (const row of rowsOf(sheets, "teams").filter(isRemoval)) {
    const [club] = clubsOfRow(clubs, { ...row, aliases: null });
    if (!club) continue;
    const { players, ...records } = await belongingsOf(drafts, [club.id]);
    const [kind] =
      Object.entries(records).find(([, own]) => own.length > 0) ?? [];
    if (kind) {
      problems.error(
        row,
        `"${club.name}" still has ${kind}. Remove those first or, to merge it, give its name as another club's alias.`,
        "remove",
      );
    }
    for (const { id } of players) drafts.players.revise(id, { teamId: null });
    drafts.teams.remove(club.id);
  }
}
