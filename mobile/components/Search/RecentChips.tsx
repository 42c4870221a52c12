import { IconButton } from "components/IconButton";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { RADIUS, SPACE } from "constants/theme";
import { useRuntime } from "contexts/RuntimeContext";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { SearchKind } from "services/device/recentSearches";
import { reportFailedWrite } from "services/toasts";
import { themed } from "styles/themed";
import { useStore } from "zustand";

interface Props {
  kind: SearchKind;
  /** Scrolls sideways instead of wrapping. */
  oneLine?: boolean;
  empty?: ReactNode;
  onPick: (query: string) => void;
}

export function RecentChips({ kind, oneLine, empty, onPick }: Props) {
  const styles = useStyles();
  const { searches } = useRuntime();
  const recent = useStore(searches.rows).filter(
    (search) => search.kind === kind,
  );
  if (recent.length === 0) return empty;

  const chips = (
    <View
      role="group"
      aria-label="Recent searches"
      style={[styles.chips, !oneLine && styles.wrapped]}
    >
      {recent.map(({ id, query }) => (
        <View key={id} style={styles.chip}>
          <View style={styles.outline} />
          <Touchable
            label={`Search again for ${query}`}
            onPress={() => onPick(query)}
            style={styles.query}
          >
            <Text size={14} numberOfLines={1}>
              {query}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            size={16}
            tone="inactive"
            label={`Remove ${query} from recent searches`}
            onPress={() => void searches.remove(id).catch(reportFailedWrite)}
          />
        </View>
      ))}
    </View>
  );

  if (!oneLine) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  chips: { flexDirection: "row", columnGap: SPACE.tight },
  wrapped: { flexWrap: "wrap" },
  chip: { flexDirection: "row", maxWidth: 280 },
  // Drawn smaller than the two targets that it holds.
  outline: {
    position: "absolute",
    top: 5,
    bottom: 5,
    left: 0,
    right: 5,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.pill,
  },
  query: { flexShrink: 1, justifyContent: "center", paddingLeft: 14 },
}));
