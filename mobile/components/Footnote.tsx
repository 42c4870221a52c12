import { creditLine, type Credited } from "utils/words";
import { Text } from "./Text";

export function Footnote({ children }: { children: string }) {
  return (
    <Text size={12} tone="secondary">
      {children}
    </Text>
  );
}

export function Credit({ sources }: { sources: readonly Credited[] }) {
  const line = creditLine(sources);
  return line ? <Footnote>{line}</Footnote> : null;
}
