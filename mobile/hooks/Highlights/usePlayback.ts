import { VIDEO_WAIT_MS } from "constants/limits";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

const onWeb = Platform.OS === "web";

// A browser refuses to play before the first tap, as when a link is opened cold.
const mayAutoplay = () => !onWeb || navigator.userActivation.hasBeenActive;

/** Plays a video, and gives up on an error or when the start or a stall lasts too long. */
export function usePlayback(url: string, onFailure: () => void) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  const [started, setStarted] = useState(false);
  const [paused, setPaused] = useState(false);
  if (status === "readyToPlay" && !started) setStarted(true);

  useEventListener(player, "playingChange", ({ isPlaying }) => {
    // Phones report a stall as not playing too; browsers report only a pause.
    const stalled = !onWeb && player.status === "loading";
    setPaused(!isPlaying && !stalled);
  });
  useEventListener(player, "playToEnd", () => setPaused(true));

  useEffect(() => {
    if (started && mayAutoplay()) player.play();
  }, [player, started]);

  useEffect(() => {
    if (status === "error") onFailure();
  }, [status, onFailure]);

  const waiting = !started || (status === "loading" && !paused);
  useEffect(() => {
    if (!waiting) return;
    const limit = setTimeout(onFailure, VIDEO_WAIT_MS);
    return () => clearTimeout(limit);
  }, [waiting, onFailure]);

  return { player, started };
}
