import { disc, shape } from "./svg";

/** Each is about 40 across, centred on the origin. Overlaps are cut out. */
export const EMBLEMS = {
  none: "",
  anchor: `${disc(0, -16, 5.5)}${disc(0, -16, 2)}M-3-10.5h6v2.5h7v5H3v16q7-1 10-7l-4-1 10-7 1 12-3-2Q12 19 0 22q-12-3-17-14l-3 2 1-12 10 7-4 1q3 6 10 7V-3h-7v-5h7z`,
  ball: `${disc(0, 0, 20)}M0-8l7.6 5.5-2.9 9h-9.4l-2.9-9zM0-12l-6-4.5q6-2.5 12 0zM11.4-3.7l2.4-7.1q4.3 4.9 3.7 11.4zM7.1 9.7l7.5.1q-3.4 5.6-9.7 7.1zM-7.1 9.7l2.2 7.2q-6.3-1.5-9.7-7.1zM-11.4-3.7l-6.1 4.3q-.6-6.5 3.7-11.4z`,
  bird: "M-4-8q-2-11 5-11 4 0 8 4l-5 1v6l19-7q0 9-6 13l2 1q-3 6-9 6l1 2-7 1 6 10-6-1-4 5-4-5-6 1 6-10-7-1 1-2q-6 0-9-6l2-1q-6-4-6-13z",
  bolt: "M8-22-15 4h12l-5 18L15-5H3z",
  crown: "M-21-11l11 9L0-19 10-2l11-9-5 20h-32zM-16 12h32v6h-32z",
  flower: `${disc(0, 0, 4.5)}${disc(0, -13, 7.5)}${disc(12.5, -4, 7.5)}${disc(7.5, 10.5, 7.5)}${disc(-7.5, 10.5, 7.5)}${disc(-12.5, -4, 7.5)}`,
  hammers:
    "M0-4l6-6-5-5 7-6 15 15-7 6-6-6-6 6 15 15-4 4L0 4l-15 15-4-4L-4 0l-6-6-6 6-7-6 15-15 7 6-5 5z",
  lozenges:
    "M0-22l9 10-9 10-9-10zM0 2l9 10-9 10-9-10zM-11-10l9 10-9 10-9-10zM11-10l9 10-9 10-9-10z",
  ship: "M1-22Q15-10 17 5H1zM-3-15V5h-14zM-20 9h40l-8 10h-24z",
  star: "M0-22l6 14 15 1-11 10 3 15L0 10l-13 8 3-15-11-10 15-1z",
  tower:
    "M-16-19h8v6h4v-6h8v6h4v-6h8v12l-4 4 3 22H5V9a5 5 0 0 0 -10 0v10h-10l3-22-4-4z",
  tree: "M0-23l12 15H7l10 11h-6l9 10H4v8h-8v-8h-16l9-10h-6L-7-8h-5z",
  trident:
    "M0-23l6 10H3V2q8 0 8-7v-4H8l7-11 3 15Q18 8 3 8v14h-6V8q-15 0-15-13l3-15 7 11h-3v4q0 7 8 7v-15h-3z",
  waves: [-15, -3, 9]
    .map((y) => `M-20 ${y}q10-7 20 0t20 0v7q-10 7-20 0t-20 0z`)
    .join(""),
};

export type Emblem = keyof typeof EMBLEMS;

export function drawEmblem(
  emblem: Emblem,
  color: string,
  transform: string,
): string {
  return shape(EMBLEMS[emblem], color, { "fill-rule": "evenodd", transform });
}
