import { Crest } from "components/Crest";
import { Icon } from "components/Icon";
import { IconButton } from "components/IconButton";
import { Row } from "components/Row";
import { SPACE, TOUCH_TARGET } from "constants/theme";
import { useDeleteComparison } from "hooks/Comparison/useDeleteComparison";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import {
  comparisonTitle,
  type SavedComparison,
} from "services/device/savedComparisons";
import { themed } from "styles/themed";
import { formatDay } from "utils/dates";
import { links, open } from "utils/links";
import { SIDES } from "utils/pair";
import { dotted } from "utils/words";

const SWIPE_TO_DELETE = 96;

export function SavedComparisonRow({ saved }: { saved: SavedComparison }) {
  const styles = useStyles();
  const deleteComparison = useDeleteComparison();
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a press as well.
  const swiping = useRef(false);
  const title = comparisonTitle(saved);

  // The row is still here afterwards only if the delete failed.
  const remove = () =>
    void deleteComparison(saved).then(() => swipeable.current?.close());

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
      childrenContainerStyle={styles.front}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash" tone="page" />
        </View>
      )}
    >
      <Row
        title={title}
        detail={dotted(
          saved.name && `${saved.leftName} vs ${saved.rightName}`,
          `Saved ${formatDay(saved.createdAt)}`,
        )}
        leading={
          <View style={styles.crests}>
            {SIDES.map((side) => (
              <Crest
                key={side}
                url={saved.figures?.stats[side].team.crestUrl ?? null}
              />
            ))}
          </View>
        }
        trailing={<View style={styles.buttonSpace} />}
        onPress={() => {
          if (!swiping.current)
            open(links.comparison(saved.leftTeamId, saved.rightTeamId));
        }}
      />
      <View style={styles.button}>
        <IconButton
          icon="trash-outline"
          size={20}
          tone="inactive"
          label={`Delete ${title}`}
          onPress={() => {
            if (!swiping.current) remove();
          }}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = themed((palette) => ({
  front: { justifyContent: "center", backgroundColor: palette.page },
  behind: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACE.gap,
    backgroundColor: palette.alert,
  },
  crests: { flexDirection: "row", gap: SPACE.tight },
  buttonSpace: { width: TOUCH_TARGET - SPACE.gap },
  button: { position: "absolute", right: 0 },
}));
