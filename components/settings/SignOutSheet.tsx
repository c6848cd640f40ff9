import { useSignOut } from "../../hooks/settings/useSignOut";
import ConfirmSheet from "../kit/ConfirmSheet";

interface SignOutSheetProps {
  onClose: () => void;
}

export default function SignOutSheet({ onClose }: SignOutSheetProps) {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title="Sign out?"
      description="Nothing from your account stays on this device. Sign in again whenever you like."
      confirmLabel="Sign out"
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
