import { Dialog } from "components/Dialog";
import { Field } from "components/Field";
import { COMPARISON_NAME_MAX_LENGTH } from "constants/limits";
import { useState } from "react";
import { feel } from "services/haptics";
import { WRITE_FAILED } from "services/toasts";

interface Props {
  action: "Save" | "Rename";
  initialName: string;
  defaultName: string;
  store: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Stays open, with the typed name, when the device cannot store it. */
export function NameDialog({
  action,
  initialName,
  defaultName,
  store,
  onClose,
}: Props) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function finish() {
    feel("saved");
    onClose();
  }
  const confirm = () =>
    void store(name).then(finish, () => setError(WRITE_FAILED));

  return (
    <Dialog
      title={`${action} comparison`}
      message="You'll find it on the VS screen, offline too."
      confirmTitle={action}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <Field
        label="Name (optional)"
        placeholder={defaultName}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={confirm}
        maxLength={COMPARISON_NAME_MAX_LENGTH}
        enterKeyHint="done"
        autoFocus
      />
    </Dialog>
  );
}
