import { Dialog } from "components/Dialog";
import { IconButton } from "components/IconButton";
import { Sheet } from "components/Sheet";
import { useClearHistory } from "hooks/Settings/useClearHistory";
import { useState } from "react";
import { Preferences } from "./Preferences";
import { SettingsActions } from "./SettingsActions";

export function SettingsButton() {
  const clearHistory = useClearHistory();
  const [open, setOpen] = useState(false);
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Settings" onClosed={() => setOpen(false)}>
          {(close) => (
            <>
              <SettingsActions
                onChosen={close}
                onClearHistory={() => setConfirming(true)}
              />
              <Preferences />
            </>
          )}
        </Sheet>
      )}
      {confirming && (
        <Dialog
          title="Clear history?"
          message="This removes all saved comparisons and recent searches. It can't be undone."
          confirmTitle="Clear"
          destructive
          onCancel={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            clearHistory();
          }}
        />
      )}
    </>
  );
}
