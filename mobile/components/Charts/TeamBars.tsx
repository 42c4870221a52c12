import type { TeamRef } from "@centrespot/core/records/team";
import { Crest } from "components/Crest";
import type { ComponentProps } from "react";
import { mapPair, type Pair } from "utils/pair";
import { PairedBars } from "./PairedBars";

interface Props extends Omit<ComponentProps<typeof PairedBars>, "contenders"> {
  teams: Pair<TeamRef>;
}

export function TeamBars({ teams, ...chart }: Props) {
  const contenders = mapPair(teams, (team) => ({
    ...team,
    emblem: <Crest url={team.crestUrl} />,
  }));
  return <PairedBars contenders={contenders} {...chart} />;
}
