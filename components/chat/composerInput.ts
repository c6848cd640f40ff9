import type { TextInputProps, TextStyle } from "react-native";

export const platformInputStyle: TextStyle = {};

/** On a phone the return key starts a new line and the input grows by itself. */
export const getPlatformInputProps: (onSend: () => void) => TextInputProps = () => ({
  submitBehavior: "newline",
});
