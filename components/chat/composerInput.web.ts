import type { KeyboardEvent } from "react";

/** Makes the `textarea` grow with its content. */
export const platformInputStyle = { fieldSizing: "content" };

/** With a hardware keyboard, Enter sends and Shift+Enter starts a new line. */
export function getPlatformInputProps(onSend: () => void) {
  return {
    rows: 1,
    onKeyPress(event: KeyboardEvent) {
      if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      onSend();
    },
  };
}
