import CitySearchScreen from "../screens/onboarding/CitySearchScreen";
import LocationPromptScreen from "../screens/onboarding/LocationPromptScreen";
import ModeChoiceScreen from "../screens/onboarding/ModeChoiceScreen";
import ProfileSetupScreen from "../screens/onboarding/ProfileSetupScreen";
import SwitchModeScreen from "../screens/profile/SwitchModeScreen";
import { Stack } from "./Stack";

/** Open both during onboarding and after it. */
export const locationAndModeRoutes = (
  <>
    <Stack.Screen name="LocationPrompt" component={LocationPromptScreen} />
    <Stack.Screen name="CitySearch" component={CitySearchScreen} />
    <Stack.Screen name="SwitchMode" component={SwitchModeScreen} />
  </>
);

export const onboardingRoutes = (
  <>
    <Stack.Screen name="ModeChoice" component={ModeChoiceScreen} />
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    {locationAndModeRoutes}
  </>
);
