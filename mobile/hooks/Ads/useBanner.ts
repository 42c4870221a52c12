import { useRuntime } from "contexts/RuntimeContext";
import { useIsFocused } from "expo-router";
import { useColumn } from "hooks/useColumn";
import { useOnline } from "hooks/useOnline";
import { usePref } from "hooks/usePref";
import { useEffect, useState, type ReactElement } from "react";

/** The banner for the screen in front. It is null until one has loaded, so a failed one takes no space. */
export function useBanner(wanted: boolean): ReactElement | null {
  const { ads } = useRuntime();
  const { width } = useColumn();
  const [consent] = usePref("adConsent");
  const focused = useIsFocused();
  const online = useOnline();
  const [loaded, setLoaded] = useState<{
    terms: string;
    banner: ReactElement;
  }>();

  const active = wanted && focused && online;
  // A banner holds only for the consent and the width that it was loaded for.
  const terms = `${consent} ${width}`;
  const banner = loaded?.terms === terms ? loaded.banner : null;

  useEffect(() => {
    if (!ads || !active || banner) return;
    if (consent === "unknown") {
      ads.askConsent().catch(console.warn);
      return;
    }
    let current = true;
    void ads.loadBanner(width).then((arrived) => {
      if (current && arrived) setLoaded({ terms, banner: arrived });
    });
    return () => {
      current = false;
    };
  }, [ads, active, banner, consent, terms, width]);

  return active ? banner : null;
}
