import type { Team } from "@centrespot/core/records/team";
import { Crest } from "components/Crest";
import { Row } from "components/Row";
import { SearchField } from "components/Search/SearchField";
import { SearchResults } from "components/Search/SearchResults";
import { SPACE } from "constants/theme";
import type { Search } from "hooks/Search/useSearch";
import type { Ref } from "react";
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type TextInput,
} from "react-native";
import { SIDE_NAMES, type Side } from "utils/pair";
import { dotted } from "utils/words";

interface Props {
  side: Side;
  search: Search<Team>;
  inputRef: Ref<TextInput>;
  onFocus: () => void;
  onPick: (team: Team) => void;
  /** Gives the place of the field and its results, whenever results change it. */
  onResultsLayout: (place: LayoutRectangle) => void;
}

export function TeamSearch({
  side,
  search,
  inputRef,
  onFocus,
  onPick,
  onResultsLayout,
}: Props) {
  return (
    <View
      role="group"
      aria-label={`${SIDE_NAMES[side]} slot`}
      onLayout={({ nativeEvent }) =>
        search.results && onResultsLayout(nativeEvent.layout)
      }
      style={styles.search}
    >
      <SearchField
        ref={inputRef}
        label={`${SIDE_NAMES[side]} team`}
        placeholder="Team name"
        search={search}
        onFocus={onFocus}
      />
      <SearchResults
        search={search}
        renderResult={(team) => (
          <Row
            key={team.id}
            title={team.name}
            detail={dotted(team.country, team.leagueName)}
            leading={<Crest url={team.crestUrl} size={40} />}
            onPress={() => onPick(team)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.inner },
});
