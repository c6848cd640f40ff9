import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import ConfirmSheet from "../kit/ConfirmSheet";

interface UnsavedChangesGuardProps {
  isActive: boolean;
  onDiscard: () => void;
}

/** Asks before the back button or gesture leaves a form with changes. */
export default function UnsavedChangesGuard({ isActive, onDiscard }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      description="You haven't saved them yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        onDiscard();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
