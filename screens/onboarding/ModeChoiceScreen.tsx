import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import AccountMenu from "../../components/onboarding/AccountMenu";
import ModeCard from "../../components/onboarding/ModeCard";
import OnboardingProgress from "../../components/onboarding/OnboardingProgress";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/SessionContext";
import { MODES } from "../../domain/modes";
import { useCallableMutation } from "../../hooks/useCallable";
import type { ScreenProps } from "../../types/navigation";

export default function ModeChoiceScreen({ navigation }: ScreenProps<"ModeChoice">) {
  const [selectedMode, setSelectedMode] = useState(useAccount().user.activeMode);
  const choice = useCallableMutation("chooseMode", {
    onSuccess: () => navigation.navigate("ProfileSetup"),
  });

  return (
    <Screen
      title="Your mode"
      headerActions={<AccountMenu />}
      footer={
        <Button
          label="Continue"
          isDisabled={selectedMode === null}
          isLoading={choice.isPending}
          onPress={() => selectedMode && choice.mutate({ mode: selectedMode })}
        />
      }
    >
      <OnboardingProgress step="mode" />
      <AppText role="heading" variant="headline" color="accent">
        What are you here for?
      </AppText>
      <View role="radiogroup" aria-label="Mode" style={styles.cards}>
        {MODES.map((mode) => (
          <ModeCard
            key={mode}
            mode={mode}
            isSelected={mode === selectedMode}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
      </View>
      <Notice icon="eye-off-outline">
        People in the other mode will never see you. Each mode has its own profile and photos.
      </Notice>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
});
