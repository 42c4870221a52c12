import { SPACE } from "constants/theme";
import { useScrollProps } from "hooks/useScrollProps";
import type { PropsWithChildren, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

/** A screen's scrolling content, with each child set apart as a section. */
export function Page(props: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  const scroll = useScrollProps();
  return (
    <ScrollView
      {...props}
      {...scroll}
      contentContainerStyle={[scroll.contentContainerStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.section, paddingTop: SPACE.gap },
});
