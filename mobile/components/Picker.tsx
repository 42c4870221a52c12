import { SPACE } from "constants/theme";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import type { Choice } from "types/Choice";
import { spoken } from "utils/words";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> extends Choice<Value> {
  /** A second line under the chosen option. */
  detail?: string;
  /** Shown when there is nothing to choose from. */
  emptyText?: string;
}

/** Shows the chosen option, and opens a sheet with the others. */
export function Picker<Value>({
  label,
  options,
  value,
  onChange,
  detail,
  emptyText,
}: Props<Value>) {
  const surfaces = useSurfaces();
  const [choosing, setChoosing] = useState(false);
  const shown =
    options.find((option) => option.value === value)?.label ?? emptyText;
  const hasChoice = options.length > 1;

  return (
    <>
      <Touchable
        label={spoken(label, shown, detail)}
        disabled={!hasChoice}
        onPress={() => setChoosing(true)}
        style={[surfaces.card, styles.picker]}
      >
        <Text size={14} weight="medium" style={layout.fill}>
          {shown}
          {!!detail && <Text size={12} tone="secondary">{`\n${detail}`}</Text>}
        </Text>
        {hasChoice && <Icon name="chevron-down" size={16} tone="secondary" />}
      </Touchable>
      {choosing && (
        <Sheet title={label} onClosed={() => setChoosing(false)}>
          {(close) =>
            options.map((option) => (
              <Row
                key={String(option.value)}
                title={option.label}
                detail={option.detail}
                label={spoken(
                  option.label,
                  option.detail,
                  option.value === value && "chosen",
                )}
                trailing={option.value === value && <Icon name="checkmark" />}
                onPress={() => {
                  onChange(option.value);
                  close();
                }}
              />
            ))
          }
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.tight,
    paddingHorizontal: SPACE.inner,
    paddingVertical: SPACE.tight,
  },
});
