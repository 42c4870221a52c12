// Redraws the committed clips: `npx tsx dev/sample/footage/remakeClips.ts`.
// It needs an ffmpeg built with librsvg and libx264.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { partWay, type Camera } from "./camera";
import { ballAt, momentOf } from "./choreography";
import { clipName, CLIPS_DIR } from "./clipFiles";
import { drawFrame } from "./frame";
import { MOVES, timeMove, type Move } from "./moves";

const FRAMES_PER_SECOND = 25;
const ENCODING =
  "-c:v libx264 -profile:v main -pix_fmt yuv420p -preset veryslow -tune animation -crf 31 -g 100 -movflags +faststart";

/** Aims at the ball's mean place over two seconds, which smooths the pan. */
function followBall(move: Move, second: number): Camera {
  const [x, y] = Array.from({ length: 41 }, (_, step) =>
    ballAt(move, second + (step - 18) / 20),
  ).reduce((mean, place, index) => partWay(mean, place, 1 / (index + 1)));
  const focus = partWay([x, y, 1], [-30, 0, 1], 0.15);
  return { focus, turn: 42, tilt: 0.28, pixelsPerMetre: 28 };
}

function remakeClip(move: Move, framesDir: string): void {
  const frames = timeMove(move).seconds * FRAMES_PER_SECOND;
  for (let frame = 0; frame < frames; frame++) {
    const second = frame / FRAMES_PER_SECOND;
    const drawing = drawFrame(
      momentOf(move, second),
      followBall(move, second),
      move,
    );
    writeFileSync(join(framesDir, `${frame}.svg`), drawing);
  }
  const options = `-y -loglevel error -framerate ${FRAMES_PER_SECOND} -i %d.svg ${ENCODING}`;
  execFileSync(
    "ffmpeg",
    [...options.split(" "), join(CLIPS_DIR, clipName(move))],
    {
      cwd: framesDir,
      stdio: "inherit",
    },
  );
}

for (const move of MOVES) {
  const framesDir = mkdtempSync(join(tmpdir(), "centrespot-frames-"));
  try {
    remakeClip(move, framesDir);
  } finally {
    rmSync(framesDir, { recursive: true });
  }
}
