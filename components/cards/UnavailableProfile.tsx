import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useScreenExit } from "../../hooks/useScreenExit";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";
import Screen from "../kit/Screen";

/** The same for every cause, so that a pause, an unmatch and a block look alike. */
export default function UnavailableProfile() {
  const { returnToTabs } = useScreenExit();
  return (
    <Screen title="Profile">
      <EmptyState
        icon="person-outline"
        title="Not available"
        description={ERROR_MESSAGES.profile_unavailable}
      >
        <Button label="Done" onPress={returnToTabs} />
      </EmptyState>
    </Screen>
  );
}
