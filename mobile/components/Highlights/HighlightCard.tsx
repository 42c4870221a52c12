import type { Highlight } from "@centrespot/core/records/highlight";
import { Frost } from "components/Frost";
import { Icon } from "components/Icon";
import { Picture } from "components/Picture";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { RADIUS, SPACE } from "constants/theme";
import { useSpoilerFree } from "hooks/Highlights/useSpoilerFree";
import { useOnline } from "hooks/useOnline";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { formatDuration, formatTime } from "utils/dates";
import { dotted, spoken } from "utils/words";

interface Props {
  highlight: Highlight;
  onPlay: (highlight: Highlight) => void;
}

export function HighlightCard({ highlight, onPlay }: Props) {
  const surfaces = useSurfaces();
  const online = useOnline();
  const spoilerFree = useSpoilerFree();
  const { title, score, homeTeam, awayTeam } = spoilerFree(highlight);
  const fixture = `${homeTeam} ${score ?? "vs"} ${awayTeam}`;
  const duration = formatDuration(highlight.durationSec);
  const published = formatTime(highlight.publishedAt);
  const obstacle = !online && "Connect to play";

  return (
    <Touchable
      label={spoken(
        `${obstacle || "Play"} ${duration}`,
        title,
        fixture,
        published,
      )}
      disabled={!online}
      onPress={() => onPlay(highlight)}
      style={[surfaces.card, styles.card]}
    >
      <View style={[layout.centred, styles.thumbnail]}>
        <Picture
          url={highlight.thumbnailUrl}
          fit="cover"
          style={StyleSheet.absoluteFill}
          placeholder={<Icon name="film-outline" size={48} tone="outline" />}
        />
        <View style={styles.duration}>
          <Frost />
          <View style={styles.badge}>
            <Icon name={online ? "play" : "cloud-offline-outline"} size={14} />
            <Text size={14} weight="medium">
              {dotted(obstacle, duration)}
            </Text>
          </View>
        </View>
      </View>
      <View style={styles.words}>
        <Text size={18} weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <View style={layout.columns}>
          <Text size={14} tone="secondary" style={layout.fill}>
            {fixture}
          </Text>
          <Text size={14} tone="secondary">
            {published}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  thumbnail: { aspectRatio: 16 / 9 },
  duration: {
    position: "absolute",
    right: SPACE.inner,
    bottom: SPACE.inner,
    borderRadius: RADIUS.badge,
    overflow: "hidden",
  },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.tight,
    paddingHorizontal: SPACE.inner,
    paddingVertical: 2,
  },
  words: { gap: 2, padding: SPACE.gap, paddingTop: SPACE.inner },
});
