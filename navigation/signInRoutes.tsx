import AgeTermsScreen from "../screens/signIn/AgeTermsScreen";
import CodeEntryScreen from "../screens/signIn/CodeEntryScreen";
import WelcomeScreen from "../screens/signIn/WelcomeScreen";
import { Stack } from "./Stack";

export const signInRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen name="AgeTerms" component={AgeTermsScreen} />
  </>
);
