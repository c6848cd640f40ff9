import { useNavigation } from "@react-navigation/native";
import { useState, type ComponentProps } from "react";
import ListRow from "../../components/kit/ListRow";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import NotificationToggles from "../../components/notifications/NotificationToggles";
import SignOutSheet from "../../components/settings/SignOutSheet";
import { useAccount } from "../../context/SessionContext";

interface RouteRowProps extends ComponentProps<typeof ListRow> {
  route:
    | "ModeratorConsole"
    | "BlockedList"
    | "PastMatches"
    | "SafetyAdvice"
    | "LocationPrompt"
    | "Passkeys"
    | "DeleteAccount"
    | "CommunityRules"
    | "PrivacyNotice";
}

function RouteRow({ route, ...rowProps }: RouteRowProps) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(route)} />;
}

export default function SettingsHomeScreen() {
  const { user } = useAccount();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Screen title="Settings">
      {user.role === "moderator" && (
        <Section title="Moderation">
          <RouteRow icon="shield-half-outline" label="Moderator Console" route="ModeratorConsole" />
        </Section>
      )}
      <Section title="Notifications">
        <NotificationToggles />
      </Section>
      <Section title="Safety">
        <RouteRow icon="ban-outline" label="Blocked people" route="BlockedList" />
        <RouteRow icon="flag-outline" label="Report a past match" route="PastMatches" />
        <RouteRow icon="shield-checkmark-outline" label="Safety advice" route="SafetyAdvice" />
      </Section>
      <Section title="Account">
        <RouteRow icon="location-outline" label="Location" route="LocationPrompt" />
        <RouteRow icon="finger-print" label="Passkeys" route="Passkeys" />
        <ListRow
          icon="log-out-outline"
          label="Sign out"
          accessory={null}
          onPress={() => setIsSignOutSheetOpen(true)}
        />
        <RouteRow icon="trash-outline" label="Delete account" isDestructive route="DeleteAccount" />
      </Section>
      <Section title="About Daylit">
        <RouteRow icon="people-outline" label="Community rules" route="CommunityRules" />
        <RouteRow icon="lock-closed-outline" label="Privacy notice" route="PrivacyNotice" />
      </Section>
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </Screen>
  );
}
