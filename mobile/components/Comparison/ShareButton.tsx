import type { Match } from "@centrespot/core/records/match";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import { IconButton } from "components/IconButton";
import { publicLink, shareText } from "services/sharing";
import { comparisonSummary } from "utils/comparisonSummary";
import { links } from "utils/links";
import type { Pair } from "utils/pair";

interface Props {
  stats: Pair<TeamStats>;
  meetings: readonly Match[] | undefined;
  seasonIds: Pair<string | undefined>;
}

export function ShareButton({ stats, meetings, seasonIds }: Props) {
  function share() {
    const link = links.comparison(
      stats.left.teamId,
      stats.right.teamId,
      seasonIds,
    );
    void shareText(
      `${comparisonSummary(stats, meetings)}\n${publicLink(link)}`,
    );
  }
  return <IconButton icon="share-outline" label="Share" onPress={share} />;
}
