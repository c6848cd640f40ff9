import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import Button from "./Button";
import Notice from "./Notice";
import Sheet from "./Sheet";

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown in the sheet, because a toast would be behind it. */
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

export default function ConfirmSheet({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
