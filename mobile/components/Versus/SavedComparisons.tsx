import { Section } from "components/Section";
import { useRuntime } from "contexts/RuntimeContext";
import { useStore } from "zustand";
import { SavedComparisonRow } from "./SavedComparisonRow";

export function SavedComparisons() {
  const comparisons = useStore(useRuntime().comparisons.rows);
  if (comparisons.length === 0) return null;
  return (
    <Section title="Saved comparisons" ruled>
      {comparisons.map((saved) => (
        <SavedComparisonRow key={saved.id} saved={saved} />
      ))}
    </Section>
  );
}
