import WelcomeScreen from "../screens/signIn/WelcomeScreen";
import { Stack } from "./Stack";

export const signInRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);
