import { INTERSTITIAL_GAP_MS, INTERSTITIAL_WAIT_MS } from "constants/limits";
import type { PrefsStore } from "services/device/prefs";
import type { AdRequest, AdService } from "./AdService";

const noAd = () => null;

/** Decides when an ad may be requested or shown, whichever network serves it. */
export function createAdRules(service: AdService, store: PrefsStore) {
  const prefs = () => store.getState();
  let openForm: Promise<void> | undefined;
  let openVideos = 0;
  let presenting = false;

  function askConsent(): Promise<void> {
    openForm ??= service
      .requestConsent()
      .then((choice) => prefs().set("adConsent", choice))
      .finally(() => (openForm = undefined));
    return openForm;
  }

  async function consentedRequest(): Promise<AdRequest> {
    if (prefs().adConsent === "unknown") await askConsent();
    return { personalised: prefs().adConsent === "granted" };
  }

  function interstitialIsDue(): boolean {
    const last = prefs().lastInterstitialAt;
    // Absolute, so that a clock set back does not hold ads off until it catches up.
    const rested =
      !last || Math.abs(Date.now() - Date.parse(last)) >= INTERSTITIAL_GAP_MS;
    return rested && !presenting && openVideos === 0;
  }

  const loadInterstitial = async () =>
    service.interstitial(await consentedRequest());

  /** Starts loading if it may, and returns the call that shows the ad. */
  function prepareInterstitial(): () => void {
    const mayLoad = interstitialIsDue() && prefs().adConsent !== "unknown";
    const loading = mayLoad ? loadInterstitial().catch(noAd) : undefined;

    async function show() {
      if (!interstitialIsDue()) return;
      await consentedRequest();
      const wantedAt = Date.now();
      const ad = await (loading ?? loadInterstitial());
      // A late ad would interrupt whatever the fan has moved on to.
      const late = Date.now() - wantedAt > INTERSTITIAL_WAIT_MS;
      if (!ad || late || !interstitialIsDue()) return;
      presenting = true;
      await ad.show().finally(() => (presenting = false));
      await prefs().set("lastInterstitialAt", new Date().toISOString());
    }
    return () => void show().catch(noAd);
  }

  return {
    askConsent,
    prepareInterstitial,
    loadBanner: (width: number) =>
      consentedRequest()
        .then((request) => service.banner({ ...request, width }))
        .catch(noAd),
    /** Returns the call that lets ads show again. */
    holdForVideo() {
      openVideos++;
      return () => void openVideos--;
    },
  };
}
