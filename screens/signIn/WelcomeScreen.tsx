import { StyleSheet, View } from "react-native";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import Screen from "../../components/kit/Screen";
import SunMark from "../../components/kit/SunMark";
import TextField from "../../components/kit/TextField";
import TextLink from "../../components/kit/TextLink";
import PasskeySignInButton from "../../components/passkeys/PasskeySignInButton";
import { spacing } from "../../constants/theme";
import { MIN_AGE } from "../../domain/limits";
import { useEmailForm } from "../../hooks/signIn/useEmailForm";
import type { ScreenProps } from "../../types/navigation";

export default function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const form = useEmailForm((email) => navigation.navigate("CodeEntry", { email }));

  const footer = (
    <View style={styles.actions}>
      <TextField
        label="Your e-mail address"
        isLabelHidden
        placeholder="Your e-mail address"
        icon="mail-outline"
        background="page"
        value={form.email}
        error={form.errorMessage}
        onChangeText={form.changeEmail}
        onSubmitEditing={form.submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="E-mail me a code" isLoading={form.isSending} onPress={form.submitForm} />
      <PasskeySignInButton />
      <View style={styles.terms}>
        <AppText variant="help" color="muted">
          For adults, {MIN_AGE} and over.
        </AppText>
        <TextLink
          label="Rules"
          color="muted"
          onPress={() => navigation.navigate("CommunityRules")}
        />
        <TextLink
          label="Privacy"
          color="muted"
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </View>
    </View>
  );

  return (
    <Screen background="sunrise" footer={footer}>
      <View style={styles.brand}>
        <SunMark width={148} />
        <AppText role="heading" variant="brand" color="accent">
          Daylit
        </AppText>
        <AppText variant="prose" isCentered>
          Real photos. Five Nudges a week.{"\n"}People who chose you back.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  actions: { gap: spacing.md },
  terms: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
});
