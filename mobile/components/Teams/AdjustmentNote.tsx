import type { TeamRef } from "@centrespot/core/records/team";
import { Footnote } from "components/Footnote";
import { counted } from "utils/words";

interface Props {
  team: TeamRef;
  points: number;
  reason?: string | null;
}

export function AdjustmentNote({ team, points, reason }: Props) {
  if (points === 0) return null;
  const change = `${counted(Math.abs(points), "point")} ${points < 0 ? "deducted" : "added"}`;
  return (
    <Footnote>{`* ${team.name}: ${change}${reason ? ` (${reason})` : ""}`}</Footnote>
  );
}
