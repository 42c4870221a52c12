import { Message } from "components/Message";
import { BLACK } from "constants/theme";
import { useRuntime } from "contexts/RuntimeContext";
import { VideoView } from "expo-video";
import { usePlayback } from "hooks/Highlights/usePlayback";
import { useOnline } from "hooks/useOnline";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { resolveAddress } from "utils/addresses";
import { Spinner } from "./Spinner";

export function HighlightPlayer({ videoUrl }: { videoUrl: string }) {
  const { apiUrl } = useRuntime();
  const online = useOnline();
  // Once begun, a video plays on through a dropped connection for as long as it can.
  const [phase, setPhase] = useState<"unstarted" | "playing" | "failed">(
    "unstarted",
  );
  if (phase === "unstarted" && online) setPhase("playing");
  const fail = useCallback(() => setPhase("failed"), []);

  if (phase === "playing")
    return <Video url={resolveAddress(apiUrl, videoUrl)} onFailure={fail} />;
  if (!online) {
    return (
      <Message
        icon="cloud-offline-outline"
        title="You're offline"
        hint="Videos need a connection."
      />
    );
  }
  return (
    <Message
      icon="videocam-off-outline"
      title="Video unavailable"
      hint="It couldn't be loaded just now."
      action={{ title: "Retry", onPress: () => setPhase("playing") }}
    />
  );
}

function Video({ url, onFailure }: { url: string; onFailure: () => void }) {
  const { player, started } = usePlayback(url, onFailure);
  return (
    <SafeAreaView edges={["bottom", "left", "right"]} style={styles.stage}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true, orientation: "landscape" }}
        style={styles.video}
      />
      {!started && <Spinner label="Loading video" />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: BLACK },
  video: { width: "100%", height: "100%" },
});
