import * as Linking from "expo-linking";
import { useServices } from "../../context/ServicesContext";
import { showToast } from "../../util/toasts";
import ListRow from "../kit/ListRow";

interface ContactRowProps {
  label: string;
}

/** Shows the operator's address and opens a new e-mail to it. */
export default function ContactRow({ label }: ContactRowProps) {
  const { supportEmail } = useServices();

  function composeEmail() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast(`We couldn't open a mail app. Write to ${supportEmail}.`, "info"),
    );
  }

  return (
    <ListRow
      role="link"
      icon="mail-outline"
      label={label}
      description={supportEmail}
      onPress={composeEmail}
    />
  );
}
