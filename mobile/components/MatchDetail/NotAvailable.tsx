import { Text } from "components/Text";
import { layout } from "styles/layout";

export function NotAvailable() {
  return (
    <Text tone="secondary" align="center" style={layout.padded}>
      Not available for this match
    </Text>
  );
}
