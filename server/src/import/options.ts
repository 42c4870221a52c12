export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const STEPS = [
  "Reading files",
  "Waiting for other imports",
  "Resolving names",
  "Publishing",
] as const;

export interface Progress {
  step: (typeof STEPS)[number];
  /** How much of the step is done, from 0 to 1. */
  share?: number;
}

/** The league, season, country, zone and date order count only where the files lack them. */
export interface ImportOptions {
  league?: string;
  season?: string;
  country?: string;
  timeZone?: string;
  dateOrder?: DateOrder;
  dryRun?: boolean;
  onProgress?: (progress: Progress) => void;
}
