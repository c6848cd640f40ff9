import { StackActions, useNavigation } from "@react-navigation/native";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";
import Screen from "../kit/Screen";

/** The same for every cause, so that a pause, an unmatch and a block look alike. */
export default function UnavailableProfile() {
  const navigation = useNavigation();
  return (
    <Screen title="Profile">
      <EmptyState
        icon="person-outline"
        title="Not available"
        description={ERROR_MESSAGES.profile_unavailable}
      >
        <Button label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
      </EmptyState>
    </Screen>
  );
}
