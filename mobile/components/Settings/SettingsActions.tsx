import { Icon, type IconName } from "components/Icon";
import { Row } from "components/Row";
import type { Tone } from "constants/theme";
import { useRuntime } from "contexts/RuntimeContext";
import { rateApp } from "services/rating";
import { shareApp } from "services/sharing";
import { showToast } from "services/toasts";
import { links, open } from "utils/links";

interface Props {
  onChosen: () => void;
  onClearHistory: () => void;
}

export function SettingsActions({ onChosen, onClearHistory }: Props) {
  const { ads } = useRuntime();
  const changeConsent = () =>
    ads
      ?.askConsent()
      .catch(() =>
        showToast("Couldn't change your ad choices. Try again later."),
      );

  const action = (
    title: string,
    icon: IconName,
    run: () => unknown,
    tone?: Tone,
  ) => (
    <Row
      title={title}
      tone={tone}
      leading={<Icon name={icon} tone={tone} />}
      onPress={() => {
        onChosen();
        run();
      }}
    />
  );

  return (
    <>
      {action("Share", "share-outline", shareApp)}
      {action("Rate", "star-outline", rateApp)}
      {action("Policy", "document-text-outline", () => open(links.policy))}
      {ads &&
        action("Ad privacy choices", "shield-checkmark-outline", changeConsent)}
      {action("Clear history", "trash-outline", onClearHistory, "alert")}
    </>
  );
}
