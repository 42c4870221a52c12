import { EventEmitter } from "expo";
import type { VideoPlayerStatus } from "expo-video";
import { useState } from "react";

/** Raises the events of expo-video's player when a test says that something happened. */
export class VideoPlayer extends EventEmitter {
  status: VideoPlayerStatus = "loading";
  playing = false;
  private playWhenReady = false;

  constructor(readonly source: string) {
    super();
  }

  play() {
    this.playWhenReady = true;
    this.updatePlaying();
  }

  pause() {
    this.playWhenReady = false;
    this.updatePlaying();
  }

  become(status: VideoPlayerStatus) {
    this.status = status;
    this.emit("statusChange", { status });
    this.updatePlaying();
  }

  private updatePlaying() {
    const isPlaying = this.playWhenReady && this.status === "readyToPlay";
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit("playingChange", { isPlaying });
  }
}

export const expoVideo = {
  VideoView: "VideoView",
  useVideoPlayer: (source: string, setUp?: (player: VideoPlayer) => void) =>
    useState(() => {
      const player = new VideoPlayer(source);
      setUp?.(player);
      return player;
    })[0],
};
