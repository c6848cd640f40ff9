import type { PropsWithChildren } from "react";
import { Modal } from "react-native";

export { Fragment as SheetHost } from "react";

export interface SheetLayerProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** Shows `children` above the app, and handles the back button and screen-reader focus. */
export function SheetLayer({ label, onClose, children }: SheetLayerProps) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
