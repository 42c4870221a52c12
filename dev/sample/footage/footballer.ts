import type { Colors } from "../pictures/colors";
import { HAIR_COLORS, SKIN_TONES } from "../pictures/portrait";
import { disc, element, group, INK, shape } from "../pictures/svg";

/** Degrees forward from hanging straight down, for its upper and lower half. */
type Limb = readonly [upper: number, lower: number];
type Joint = readonly [x: number, y: number];

export interface Pose {
  /** Degrees by which the whole body tips forward. */
  lean: number;
  legs: readonly [Limb, Limb];
  arms: readonly [Limb, Limb];
}

const pose = (lean: number, ...limbs: [Limb, Limb, Limb, Limb]): Pose => ({
  lean,
  legs: [limbs[0], limbs[1]],
  arms: [limbs[2], limbs[3]],
});

export const POSES = {
  cheer: pose(0, [16, 8], [-16, -12], [135, 165], [-135, -165]),
  dive: pose(68, [12, -25], [-10, -14], [150, 170], [178, 182]),
  kick: pose(-12, [62, 58], [-8, -28], [75, 120], [-85, -55]),
  lunge: pose(-28, [48, 44], [-20, -105], [95, 135], [-80, -60]),
  ready: pose(6, [32, -4], [-12, -22], [40, 85], [-30, 10]),
};

/** `effort` runs from 0, standing, to 1, a sprint. */
export function running(stride: number, effort: number): Pose {
  const phase = 2 * Math.PI * stride;
  const leg = (at: number): Limb => {
    const thigh = (14 + 42 * Math.sin(at)) * effort;
    return [thigh, thigh - (52 + 40 * Math.cos(at + 0.6)) * effort];
  };
  const arm = (at: number): Limb => {
    const upper = (50 * Math.sin(at) - 8) * effort;
    return [upper, upper + 85 * effort];
  };
  const other = phase + Math.PI;
  return pose(14 * effort, leg(phase), leg(other), arm(phase), arm(other));
}

// The body is drawn in centimetres from the hip, facing right.
const HIP: Joint = [0, 0];
const SHOULDER: Joint = [0, -52];
const HIP_HEIGHT = 86;
const LEG_HALF = 45;
const ARM_HALF = 29;

/** The point `reach` along a limb, where 1 is its middle joint and 2 its end. */
function along(root: Joint, half: number, limb: Limb, reach: number): string {
  const [upper, lower] = limb;
  const travel = (axis: (radians: number) => number) =>
    half * Math.min(reach, 1) * axis((upper * Math.PI) / 180) +
    half * Math.max(reach - 1, 0) * axis((lower * Math.PI) / 180);
  return `${Math.round(root[0] + travel(Math.sin))} ${Math.round(root[1] + travel(Math.cos))}`;
}

export interface Figure {
  pose: Pose;
  kit: Colors;
  /** Any whole number: it chooses his skin and hair. */
  identity: number;
}

/** A player standing on the origin, one unit to the centimetre. */
export function drawFootballer({ pose, kit, identity }: Figure): string {
  const stretch =
    (root: Joint, half: number, limbs: readonly Limb[]) =>
    (...reaches: number[]) =>
      limbs
        .map(
          (limb) =>
            `M${reaches.map((reach) => along(root, half, limb, reach)).join(" ")}`,
        )
        .join("");
  const legs = stretch(HIP, LEG_HALF, pose.legs);
  const arms = stretch(SHOULDER, ARM_HALF, pose.arms);
  const stroke = (d: string, color: string, width: number) =>
    element("path", { d, stroke: color, "stroke-width": width });
  const skin = SKIN_TONES[(identity * 5) % SKIN_TONES.length] ?? INK;
  const hair = HAIR_COLORS[identity % 3] ?? INK;

  return group(
    {
      fill: "none",
      transform: `translate(0 -${HIP_HEIGHT}) rotate(${Math.round(pose.lean)})`,
    },
    stroke(legs(0, 1, 1.3), skin, 15),
    stroke(legs(1.3, 1.9), kit.color, 14),
    stroke(legs(1.95, 2.05), INK, 14),
    stroke(legs(0, 0.5), kit.trim, 23),
    stroke(`${arms(0, 1, 2)}M0-60v-9`, skin, 10),
    stroke("M0-17v-30", kit.color, 31),
    stroke(arms(0, 0.6), kit.color, 14),
    shape(disc(2, -79, 12), skin),
    shape("M-9-73a13 13 0 1 1 23 -11q-14-2-16 8z", hair),
  );
}
