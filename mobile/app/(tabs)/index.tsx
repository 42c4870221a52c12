import { Versus } from "components/Versus/Versus";
import { Redirect } from "expo-router";
import { usePref } from "hooks/usePref";
import { links } from "utils/links";

export default function VersusRoute() {
  const [onboarded] = usePref("onboarded");
  return onboarded ? <Versus /> : <Redirect href={links.welcome} />;
}
