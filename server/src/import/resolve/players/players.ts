import { foldName } from "@centrespot/core/names/fold";
import { inArray, or, type SQL } from "drizzle-orm";
import { isAnyOf } from "../../../db/bulk";
import { playerNames, players } from "../../../db/schema/players";
import { ID_DIGITS } from "../../compare/draft";
import type { Player } from "../../compare/drafts";
import { memoize } from "../../memoize";
import { firstFound } from "../choose";
import type { Context } from "../context";
import { namesOf } from "../names";

/** What a row says about who a player is. */
export interface Description {
  name: string;
  editorId?: string | null;
  birthDate?: string | null;
  teamId?: string | null;
}

export const TELL_NAMESAKES_APART =
  "Keep one of them or, for namesakes, give each a player_id.";

// The export writes a player's own id where no editor gave one.
const OWN_ID = new RegExp(`^p_[0-9a-f]{${ID_DIGITS}}$`);

/** Finds the players that an import names, by player_id or by name. */
export class Players {
  readonly fold = memoize(foldName);
  private readonly idsByName = memoize<string, Set<string>>(() => new Set());
  private readonly idByEditorId = new Map<string, string>();

  constructor(private readonly context: Context) {}

  /** Loads those with these ids and, where that finds nobody, those with these names. */
  async load(wanted: readonly Partial<Description>[]): Promise<void> {
    if (wanted.length === 0) return;
    const ids = new Set(wanted.flatMap(({ editorId }) => editorId ?? []));
    await this.loadWhere(
      or(isAnyOf(players.editorId, ids), isAnyOf(players.id, ids)),
    );

    const names = new Set(
      wanted.flatMap(({ name, editorId }) =>
        name && !this.withId(editorId) ? this.fold(name) : [],
      ),
    );
    const named = this.context.tx
      .select({ id: playerNames.playerId })
      .from(playerNames)
      .where(isAnyOf(playerNames.name, names));
    await this.loadWhere(inArray(players.id, named));
  }

  withId(editorId?: string | null): Player | undefined {
    if (!editorId) return undefined;
    return this.context.drafts.players.find(
      this.idByEditorId.get(editorId) ?? editorId,
    );
  }

  /** By name or alias. */
  answeringTo(name: string): Player[] {
    const folded = this.fold(name);
    return [...this.idsByName(folded)]
      .flatMap((id) => this.context.drafts.players.find(id) ?? [])
      .filter((player) => namesOf(player).map(this.fold).includes(folded));
  }

  /** Those whose own name it is or, failing any, those who have it as an alias. */
  named(name: string): Player[] {
    const found = this.answeringTo(name);
    return firstFound(
      found.filter((player) => this.fold(player.name) === this.fold(name)),
      found,
    );
  }

  blank({ name, editorId, birthDate, teamId }: Description): Player {
    const draft = this.context.drafts.players;
    const identity = editorId
      ? [editorId]
      : [this.fold(name), birthDate, teamId];
    return {
      id:
        editorId && OWN_ID.test(editorId)
          ? editorId
          : draft.newId("p", ...identity),
      editorId: null,
      name,
      aliases: [],
      nationality: null,
      birthDate: null,
      position: null,
      shirt: null,
      teamId: null,
      photoUrl: null,
    };
  }

  put(player: Player, editorId?: string | null): Player {
    const isEditors = editorId && editorId !== player.id;
    const identified = isEditors ? { ...player, editorId } : player;
    this.index(identified);
    return this.context.drafts.players.put(identified);
  }

  private async loadWhere(condition?: SQL): Promise<void> {
    const draft = this.context.drafts.players;
    await draft.load(condition);
    for (const player of draft.all()) this.index(player);
  }

  private index(player: Player): void {
    if (player.editorId) this.idByEditorId.set(player.editorId, player.id);
    for (const name of namesOf(player))
      this.idsByName(this.fold(name)).add(player.id);
  }
}
