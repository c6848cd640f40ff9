import { StyleSheet, View } from "react-native";
import AppText from "../../components/kit/AppText";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import ContactRow from "../../components/settings/ContactRow";
import { PRIVACY_NOTICE } from "../../constants/privacyNotice";
import { spacing } from "../../constants/theme";

export default function PrivacyNoticeScreen() {
  return (
    <Screen title="Privacy notice">
      <AppText role="heading" variant="headline" color="accent">
        Your data, plainly
      </AppText>
      <AppText color="muted">Daylit has no adverts and no trackers.</AppText>
      {PRIVACY_NOTICE.map(({ title, entries }) => (
        <Section key={title} title={title}>
          {entries.map(({ subject, text }) => (
            <View key={subject} style={styles.entry}>
              <AppText variant="bodyBold">{subject}</AppText>
              <AppText color="muted">{text}</AppText>
            </View>
          ))}
        </Section>
      ))}
      <ContactRow label="Ask about your data" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { marginBottom: spacing.xs },
});
