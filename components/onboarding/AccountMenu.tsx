import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAccount } from "../../context/SessionContext";
import Button from "../kit/Button";
import IconButton from "../kit/IconButton";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import SignOutSheet from "../settings/SignOutSheet";

/** Account actions for onboarding, when the Settings tab is unavailable. */
export default function AccountMenu() {
  const navigation = useNavigation();
  const hasSwitchedMode = useAccount().user.lastModeSwitchAt !== null;
  const [sheet, setSheet] = useState<"menu" | "signOut" | null>(null);
  const closeSheet = () => setSheet(null);

  function openScreen(name: "SwitchMode" | "PastMatches" | "DeleteAccount") {
    closeSheet();
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton icon="ellipsis-vertical" label="Account" onPress={() => setSheet("menu")} />
      {sheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {sheet === "menu" && (
        <Sheet title="Account" onClose={closeSheet}>
          {hasSwitchedMode && (
            <>
              <ListRow
                icon="swap-horizontal"
                label="Switch mode"
                onPress={() => openScreen("SwitchMode")}
              />
              <ListRow
                icon="flag-outline"
                label="Report a past match"
                onPress={() => openScreen("PastMatches")}
              />
            </>
          )}
          <ListRow icon="log-out-outline" label="Sign out" onPress={() => setSheet("signOut")} />
          <ListRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            onPress={() => openScreen("DeleteAccount")}
          />
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
