import { fileURLToPath } from "node:url";
import type { Move } from "./moves";

export const CLIPS_DIR = fileURLToPath(new URL("../clips", import.meta.url));

export const clipName = (move: Move) => `${move.name}.mp4`;
