import { Welcome } from "components/Startup/Welcome";
import { router } from "expo-router";
import { usePref } from "hooks/usePref";
import { useEffect } from "react";
import { links } from "utils/links";

export default function WelcomeRoute() {
  const [onboarded, setOnboarded] = usePref("onboarded");
  useEffect(() => {
    if (onboarded) router.dismissTo(links.versus);
  }, [onboarded]);
  return <Welcome onStart={() => setOnboarded(true)} />;
}
