import { Message } from "components/Message";
import { useRuntime } from "contexts/RuntimeContext";
import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { useSurfaces } from "styles/surfaces";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { cache } = useRuntime();
  // A damaged copy of a reply would bring the same crash straight back.
  useEffect(() => {
    cache.forget([]).catch(console.warn);
  }, [cache]);

  return (
    <View style={useSurfaces().page}>
      <Message
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="Your saved comparisons are safe."
        action={{ title: "Start again", onPress: () => void retry() }}
      />
    </View>
  );
}
