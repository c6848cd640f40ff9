import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAccount } from "../../context/SessionContext";
import Button from "../kit/Button";
import IconButton from "../kit/IconButton";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import SignOutSheet from "../settings/SignOutSheet";
import AppealSheet from "./AppealSheet";

export default function ConsoleMenu() {
  const navigation = useNavigation();
  // Before onboarding is finished there is no Settings tab to sign out from.
  const isOnboarding = !useAccount().user.hasLocation;
  const [sheet, setSheet] = useState<"menu" | "appeal" | "signOut" | null>(null);
  const closeSheet = () => setSheet(null);

  function openScreen(name: "RecentDecisions" | "ModeChoice") {
    closeSheet();
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton icon="ellipsis-vertical" label="More" onPress={() => setSheet("menu")} />
      {sheet === "appeal" && <AppealSheet onClose={closeSheet} />}
      {sheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {sheet === "menu" && (
        <Sheet title="More" onClose={closeSheet}>
          <ListRow
            icon="time-outline"
            label="Recent decisions"
            onPress={() => openScreen("RecentDecisions")}
          />
          <ListRow
            icon="search-outline"
            label="Look up an appeal"
            onPress={() => setSheet("appeal")}
          />
          {isOnboarding && (
            <>
              <ListRow
                icon="heart-outline"
                label="Set up a dating profile"
                onPress={() => openScreen("ModeChoice")}
              />
              <ListRow
                icon="log-out-outline"
                label="Sign out"
                onPress={() => setSheet("signOut")}
              />
            </>
          )}
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
