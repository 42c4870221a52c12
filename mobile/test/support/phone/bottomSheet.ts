import libraryMock from "@gorhom/bottom-sheet/mock";
import { Portal, PortalProvider } from "@gorhom/portal";
import { createElement, useImperativeHandle, useState } from "react";

// The library's own mock is always open, draws in place, and never reports that it closed.
function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss() {
      setOpen(false);
      onDismiss();
    },
  }));
  return open && createElement(Portal, null, children);
}

export const bottomSheet = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
