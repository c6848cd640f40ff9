import { useMutation } from "@tanstack/react-query";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import InfoRow from "../../components/kit/InfoRow";
import Screen from "../../components/kit/Screen";
import DistanceRings from "../../components/onboarding/DistanceRings";
import OnboardingProgress from "../../components/onboarding/OnboardingProgress";
import { useAccount } from "../../context/SessionContext";
import { useLocationSave } from "../../hooks/profile/useLocationSave";
import type { ScreenProps } from "../../types/navigation";
import { locateDevice, type LocateResult } from "../../util/locateDevice";

export default function LocationPromptScreen({ navigation }: ScreenProps<"LocationPrompt">) {
  const { hasLocation } = useAccount().user;
  const { saveLocation, pendingLocation } = useLocationSave();
  const locate = useMutation({ mutationFn: locateDevice });

  function handleResult(result: LocateResult) {
    if (typeof result === "string") navigation.navigate("CitySearch", { cause: result });
    else saveLocation({ ...result, source: "gps" });
  }

  function openCitySearch() {
    // Drops a request in progress, so that its late answer cannot replace the chosen city.
    locate.reset();
    navigation.navigate("CitySearch", {});
  }

  return (
    <Screen
      title="Your location"
      footer={
        <>
          <Button
            label="Use my location"
            icon="navigate"
            isLoading={locate.isPending || pendingLocation !== null}
            onPress={() => locate.mutate(undefined, { onSuccess: handleResult })}
          />
          <Button label="Enter a city instead" variant="text" onPress={openCitySearch} />
        </>
      }
    >
      {!hasLocation && <OnboardingProgress step="location" />}
      <AppText role="heading" variant="headline" color="accent">
        Roughly where are you?
      </AppText>
      <InfoRow
        icon="lock-closed-outline"
        title="We keep a coarse position"
        description="Your phone rounds it to about a kilometre before sending it. It changes only when you update it."
      />
      <InfoRow
        icon="eye-off-outline"
        title="Others see only a distance band"
        description="Such as “5 km” or “25 km”. Never a map, an address or your exact distance."
      />
      <DistanceRings />
    </Screen>
  );
}
