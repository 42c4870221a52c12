import { foldName } from "../names/fold";

export interface Round {
  /** Null in the regular phase. */
  stage: string | null;
  /** Null in a knock-out round. */
  matchday: number | null;
}

const REGULAR_PHASE = /^((regular|league)( season| phase| stage)?)?$/;
const NUMBERED_ROUND =
  /^(?:(.+), *)?(?:(?:matchday|round|week) (\d+)|(\d+)\. (?:round|matchday))$/i;
const STAGE_AND_NUMBER = /^(.+?)(?: round)? - (\d+)$/i;

/** Null for the regular phase, whatever it is called. */
export function stageNamed(name: string): string | null {
  return REGULAR_PHASE.test(foldName(name)) ? null : name;
}

/** The same for "Play-offs" and "playoffs". */
export function stageKey(stage: string | null = null): string {
  return stage === null ? "" : foldName(stage).replaceAll(" ", "");
}

/** Reads "Matchday 3", "3. Round", "Championship, Matchday 1" or "Regular Season - 1". A round with no number is a stage of its own. */
export function parseRound(round: string): Round {
  const [, stage = "", after, before] =
    NUMBERED_ROUND.exec(round.trim()) ??
    STAGE_AND_NUMBER.exec(round.trim()) ??
    [];
  const matchday = after ?? before;
  return matchday === undefined
    ? { stage: stageNamed(round), matchday: null }
    : { stage: stageNamed(stage), matchday: Number(matchday) };
}
