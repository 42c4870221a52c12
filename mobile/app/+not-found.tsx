import { Message } from "components/Message";
import { DetailScreen } from "components/Screen/DetailScreen";
import { APP_NAME } from "constants/brand";
import { useGoBack } from "hooks/useGoBack";

export default function NotFoundRoute() {
  return (
    <DetailScreen title={APP_NAME}>
      <Message
        icon="help-circle-outline"
        title="No longer available"
        hint="This link doesn't lead to a page."
        action={{ title: "Go back", onPress: useGoBack() }}
      />
    </DetailScreen>
  );
}
