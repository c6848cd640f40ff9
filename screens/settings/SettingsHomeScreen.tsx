import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ListRow from "../../components/kit/ListRow";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import NotificationToggles from "../../components/notifications/NotificationToggles";
import SignOutSheet from "../../components/settings/SignOutSheet";
import { useAccount } from "../../context/SessionContext";

export default function SettingsHomeScreen() {
  const navigation = useNavigation();
  const { user } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title="Settings">
      {user.role === "moderator" && (
        <Section title="Moderation">
          <ListRow
            icon="shield-half-outline"
            label="Moderator Console"
            onPress={() => navigation.navigate("ModeratorConsole")}
          />
        </Section>
      )}
      <Section title="Notifications">
        <NotificationToggles />
      </Section>
      <Section title="Safety">
        <ListRow
          icon="ban-outline"
          label="Blocked people"
          onPress={() => navigation.navigate("BlockedList")}
        />
        <ListRow
          icon="flag-outline"
          label="Report a past match"
          onPress={() => navigation.navigate("PastMatches")}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label="Safety advice"
          onPress={() => navigation.navigate("SafetyAdvice")}
        />
      </Section>
      <Section title="Account">
        <ListRow
          icon="location-outline"
          label="Location"
          onPress={() => navigation.navigate("LocationPrompt")}
        />
        <ListRow
          icon="finger-print"
          label="Passkeys"
          onPress={() => navigation.navigate("Passkeys")}
        />
        <ListRow
          icon="log-out-outline"
          label="Sign out"
          accessory={null}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          label="Delete account"
          isDestructive
          accessory={null}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Section>
      <Section title="About Daylit">
        <ListRow
          icon="people-outline"
          label="Community rules"
          onPress={() => navigation.navigate("CommunityRules")}
        />
        <ListRow
          icon="lock-closed-outline"
          label="Privacy notice"
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </Section>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
