import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import { Badge } from "components/Badge";
import { Button } from "components/Button";
import { TwoTeamHeader } from "components/Teams/TwoTeamHeader";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { View } from "react-native";
import { layout } from "styles/layout";
import { links, open } from "utils/links";
import {
  finalStatus,
  roundName,
  showsScore,
  statusBadge,
  whenPlayed,
} from "utils/matchWords";
import { dotted, seasonName } from "utils/words";

export function Scoreboard({ match }: { match: MatchDetail }) {
  const { homeTeam, awayTeam, season, highlightId } = match;
  const badge = statusBadge(match);
  const competition = dotted(seasonName(season), roundName(match));
  const progress = dotted(
    match.status === "finished" && finalStatus(match),
    showsScore(match) &&
      match.htHome !== null &&
      `Half-time ${match.htHome} – ${match.htAway}`,
  );

  return (
    <View style={layout.stack}>
      <TwoTeamHeader teams={{ left: homeTeam, right: awayTeam }} />
      <View style={layout.row}>
        <TeamName name={homeTeam.name} />
        <Text size={36} weight="bold" fitted>
          {showsScore(match) ? `${match.homeScore} – ${match.awayScore}` : "–"}
        </Text>
        <TeamName name={awayTeam.name} />
      </View>
      <View style={layout.centred}>
        {!!badge && <Badge text={badge} tone="alert" />}
        {[progress, whenPlayed(match), match.note]
          .filter(Boolean)
          .map((line) => (
            <Text key={line} size={14} tone="secondary" align="center">
              {line}
            </Text>
          ))}
        <Touchable
          label={competition}
          onPress={() => open(links.season(season.id))}
          style={layout.centred}
        >
          <Text size={14} tone="link" align="center">
            {competition}
          </Text>
        </Touchable>
      </View>
      <View style={layout.columns}>
        {highlightId !== null && (
          <Button
            title="Highlights"
            icon="play"
            onPress={() => open(links.highlight(highlightId))}
            style={layout.fill}
          />
        )}
        <Button
          title="Compare"
          icon="stats-chart-outline"
          kind="outlined"
          onPress={() => open(links.comparison(homeTeam.id, awayTeam.id))}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

function TeamName({ name }: { name: string }) {
  return (
    <Text weight="medium" align="center" fitted style={layout.fill}>
      {name}
    </Text>
  );
}
