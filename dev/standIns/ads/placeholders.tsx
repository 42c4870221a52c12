import { Badge } from "components/Badge";
import { Dialog } from "components/Dialog";
import { Message } from "components/Message";
import { Text } from "components/Text";
import { Modal, View } from "react-native";
import type { AdRequest, ConsentChoice } from "services/ads/AdService";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";

const BANNER_HEIGHT = 50;

const describe = (personalised: boolean) =>
  `Sample ad, ${personalised ? "personalised" : "non-personalised"}`;

export function Banner({ width, personalised }: AdRequest & { width: number }) {
  return (
    <View
      role="complementary"
      aria-label="Advertisement"
      style={[
        layout.row,
        layout.centred,
        { alignSelf: "center", width, minHeight: BANNER_HEIGHT },
      ]}
    >
      <Badge text="Ad" tone="inactive" />
      <Text size={14} tone="secondary" fitted>
        {describe(personalised)}
      </Text>
    </View>
  );
}

export function FullScreenAd({
  personalised,
  onClose,
}: AdRequest & { onClose: () => void }) {
  return (
    <Modal aria-label="Advertisement" onRequestClose={onClose}>
      <View style={useSurfaces().page}>
        <Message
          icon="megaphone-outline"
          title="Advertisement"
          hint={describe(personalised)}
          action={{ title: "Close ad", onPress: onClose }}
        />
      </View>
    </Modal>
  );
}

export function ConsentForm({
  onChoose,
}: {
  onChoose: (choice: ConsentChoice) => void;
}) {
  return (
    <Dialog
      title="Personalise your ads?"
      message="Ads keep Centrespot free. Without tracking you'll see general ones. You can change this in Settings."
      confirmTitle="Allow"
      cancelTitle="Don't allow"
      onConfirm={() => onChoose("granted")}
      onCancel={() => onChoose("denied")}
    />
  );
}
