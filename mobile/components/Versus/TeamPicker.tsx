import { RecentChips } from "components/Search/RecentChips";
import { OfflineSearchNote } from "components/Search/SearchField";
import type { useTeamPicker } from "hooks/Comparison/useTeamPicker";
import { useRef } from "react";
import {
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type TextInput,
} from "react-native";
import { layout } from "styles/layout";
import type { Side } from "utils/pair";
import { FaceOff } from "./FaceOff";
import { TeamSearch } from "./TeamSearch";

// About how much of the window is left between the title and the tab bar.
const VISIBLE_SHARE = 0.75;

interface Props {
  picker: ReturnType<typeof useTeamPicker>;
  scrollTo: (y: number) => void;
}

export function TeamPicker({
  picker: { teams, searches, nextSide, focusSide, fill },
  scrollTo,
}: Props) {
  const window = useWindowDimensions();
  const leftInput = useRef<TextInput>(null);
  const rightInput = useRef<TextInput>(null);

  function reveal({ y, height }: LayoutRectangle) {
    const hidden = y + height - window.height * VISIBLE_SHARE;
    if (hidden > 0) scrollTo(Math.min(y, hidden));
  }

  const searchFor = (side: Side) => ({
    side,
    search: searches[side],
    onFocus: () => focusSide(side),
    onResultsLayout: reveal,
  });

  return (
    <View style={layout.stack}>
      <FaceOff
        teams={teams}
        onFind={(side) =>
          (side === "left" ? leftInput : rightInput).current?.focus()
        }
        onClear={(side) => fill(side, null)}
      />
      <TeamSearch
        {...searchFor("left")}
        inputRef={leftInput}
        onPick={(team) => fill("left", team)}
      />
      <TeamSearch
        {...searchFor("right")}
        inputRef={rightInput}
        onPick={(team) => fill("right", team)}
      />
      <OfflineSearchNote />
      <RecentChips kind="team" oneLine onPick={searches[nextSide].submit} />
    </View>
  );
}
