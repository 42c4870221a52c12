import libraryMock from "@gorhom/bottom-sheet/mock";
import { useImperativeHandle, useState } from "react";

// The library's own mock is always open, and never reports that it closed.
function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss() {
      setOpen(false);
      onDismiss();
    },
  }));
  return open && children;
}

export const bottomSheet = { ...libraryMock, BottomSheetModal };
