import type { ComponentType, ReactElement } from "react";
import type { AdRequest, AdService } from "services/ads/AdService";
import { createStore, useStore } from "zustand";
import { Banner, ConsentForm, FullScreenAd } from "./placeholders";

export type AdMode = "succeeding" | "failing" | "slow";

export const SLOW_AD_MS = 8000;

export interface AdStandIn extends AdService {
  mode: AdMode;
  requests: (AdRequest & { format: "banner" | "interstitial" })[];
  /** Draws the consent form and the interstitial, as an ad network's own views would be. */
  Overlay: ComponentType;
}

export function createAdStandIn(mode: AdMode = "succeeding"): AdStandIn {
  const overlay = createStore<ReactElement | null>(() => null);
  const present = (view: ReactElement | null) => overlay.setState(view, true);

  async function load(
    format: "banner" | "interstitial",
    { personalised }: AdRequest,
  ) {
    standIn.requests.push({ format, personalised });
    if (standIn.mode === "failing")
      throw new Error("The ad stand-in has no ad");
    if (standIn.mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_AD_MS));
  }

  const standIn: AdStandIn = {
    mode,
    requests: [],
    Overlay: function Overlay() {
      return useStore(overlay);
    },

    requestConsent: () =>
      new Promise((resolve) =>
        present(
          <ConsentForm
            onChoose={(choice) => {
              present(null);
              resolve(choice);
            }}
          />,
        ),
      ),

    async banner(request) {
      await load("banner", request);
      return <Banner {...request} />;
    },

    async interstitial(request) {
      await load("interstitial", request);
      return {
        show() {
          present(<FullScreenAd {...request} onClose={() => present(null)} />);
          return Promise.resolve();
        },
      };
    },
  };
  return standIn;
}
