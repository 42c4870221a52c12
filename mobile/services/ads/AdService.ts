import type { ReactElement } from "react";

export type ConsentChoice = "granted" | "denied";

export interface AdRequest {
  personalised: boolean;
}

export interface Interstitial {
  /** Resolves once the ad is on screen. */
  show(): Promise<void>;
}

/** What the app needs from an ad network. Each call rejects when it has nothing to show. */
export interface AdService {
  /** Shows the consent form, and resolves with the fan's answer. */
  requestConsent(): Promise<ConsentChoice>;
  /** Loads a banner that suits the given width, in points. */
  banner(request: AdRequest & { width: number }): Promise<ReactElement>;
  /** Loads a full-screen ad without showing it. */
  interstitial(request: AdRequest): Promise<Interstitial>;
}
