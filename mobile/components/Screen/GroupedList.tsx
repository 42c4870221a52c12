import { FlashList } from "@shopify/flash-list";
import { Footnote } from "components/Footnote";
import { SectionHeading } from "components/Section";
import { SPACE } from "constants/theme";
import { useIsFocused } from "expo-router";
import { useScrollProps } from "hooks/useScrollProps";
import { Activity, type ReactElement } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import type { Section } from "utils/sections";

type Line<Item> =
  { id: string; title: string; note?: string } | { id: string; item: Item };

interface Props<Item> {
  sections: readonly Section<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** For ruled rows, which bring their own space. */
  ruled?: boolean;
  empty: ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

function toLines<Item extends { id: string }>(
  sections: readonly Section<Item>[],
): Line<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, note, items }) => [
      { id: title, title, note },
      ...items.map((item) => ({ id: item.id, item })),
    ]);
}

/** A list of any length under headings. Only the rows near the screen are mounted. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderItem,
  ruled,
  empty,
  footer,
  onEndReached,
}: Props<Item>) {
  const scroll = useScrollProps();
  // The web gives a covered screen no size, and a list that measured it would lose its place.
  const resting = !useIsFocused() && Platform.OS === "web";
  const lines = toLines(sections);
  if (lines.length === 0) {
    return (
      <ScrollView {...scroll} contentContainerStyle={styles.empty}>
        {empty}
      </ScrollView>
    );
  }

  return (
    <Activity mode={resting ? "hidden" : "visible"}>
      <FlashList
        {...scroll}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={(line) => ("item" in line ? "item" : "heading")}
        renderItem={({ item: line, index }) =>
          "item" in line ? (
            <View style={!ruled && styles.spaced}>{renderItem(line.item)}</View>
          ) : (
            <View style={[styles.heading, index === 0 && styles.spaced]}>
              <SectionHeading title={line.title} />
              {!!line.note && <Footnote>{line.note}</Footnote>}
            </View>
          )
        }
        // Otherwise a refresh would leave its new rows hidden above the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.spaced}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  spaced: { paddingTop: SPACE.gap },
  heading: { gap: SPACE.tight, paddingTop: SPACE.section },
});
