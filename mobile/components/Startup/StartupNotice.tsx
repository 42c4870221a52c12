import { Message } from "components/Message";
import { APP_NAME } from "constants/brand";
import type { Startup } from "hooks/useStartup";
import { View } from "react-native";
import { useSurfaces } from "styles/surfaces";

export function StartupNotice({
  startup,
  onRetry,
}: {
  startup: Startup;
  onRetry: () => void;
}) {
  return (
    <View style={useSurfaces().page}>
      {startup.phase === "openElsewhere" && (
        <Message
          icon="browsers-outline"
          title={`${APP_NAME} is open in another tab`}
          hint="Close that tab, and this one will carry on."
        />
      )}
      {startup.phase === "failed" && (
        <Message
          icon="alert-circle-outline"
          title={`${APP_NAME} couldn't start`}
          hint={startup.reason}
          action={{ title: "Retry", onPress: onRetry }}
        />
      )}
    </View>
  );
}
