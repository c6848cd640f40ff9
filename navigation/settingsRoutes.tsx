import CommunityRulesScreen from "../screens/information/CommunityRulesScreen";
import PrivacyNoticeScreen from "../screens/information/PrivacyNoticeScreen";
import SafetyAdviceScreen from "../screens/information/SafetyAdviceScreen";
import BlockedListScreen from "../screens/settings/BlockedListScreen";
import DeleteAccountScreen from "../screens/settings/DeleteAccountScreen";
import PasskeysScreen from "../screens/settings/PasskeysScreen";
import { Stack } from "./Stack";

/** Open to every signed-in account. */
export const settingsRoutes = (
  <>
    <Stack.Screen name="BlockedList" component={BlockedListScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

/** Open to everyone. */
export const informationRoutes = (
  <>
    <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    <Stack.Screen name="SafetyAdvice" component={SafetyAdviceScreen} />
  </>
);
