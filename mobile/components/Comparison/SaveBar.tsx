import { Button } from "components/Button";
import { SPACE } from "constants/theme";
import { useRuntime } from "contexts/RuntimeContext";
import { useDeleteComparison } from "hooks/Comparison/useDeleteComparison";
import { useColumn } from "hooks/useColumn";
import { useState } from "react";
import { View } from "react-native";
import type { SavedComparison } from "services/device/savedComparisons";
import { layout } from "styles/layout";
import type { Pair } from "utils/pair";
import { NameDialog } from "./NameDialog";

interface Props {
  teams: Pair<{ id: string; name: string }>;
  saved: SavedComparison | undefined;
}

export function SaveBar({ teams, saved }: Props) {
  const { comparisons } = useRuntime();
  const { gutter } = useColumn();
  const deleteComparison = useDeleteComparison();
  const [naming, setNaming] = useState<"Save" | "Rename" | null>(null);

  return (
    <View
      style={[
        layout.columns,
        { paddingHorizontal: gutter, paddingVertical: SPACE.inner },
      ]}
    >
      {saved ? (
        <>
          <Button
            title="Rename"
            icon="pencil-outline"
            kind="outlined"
            onPress={() => setNaming("Rename")}
            style={layout.fill}
          />
          <Button
            title="Delete"
            icon="trash-outline"
            kind="destructive"
            onPress={() => void deleteComparison(saved)}
            style={layout.fill}
          />
        </>
      ) : (
        <Button
          title="Save"
          icon="bookmark-outline"
          onPress={() => setNaming("Save")}
          style={layout.fill}
        />
      )}
      {naming && (
        <NameDialog
          action={naming}
          initialName={saved?.name ?? ""}
          defaultName={`${teams.left.name} vs ${teams.right.name}`}
          store={(name) =>
            saved
              ? comparisons.rename(saved.id, name)
              : comparisons.save(teams, name)
          }
          onClose={() => setNaming(null)}
        />
      )}
    </View>
  );
}
