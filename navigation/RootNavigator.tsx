import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { SheetHost } from "../components/kit/SheetLayer";
import { colors } from "../constants/theme";
import type { Account } from "../networking/session";
import { BROWSER_HISTORY_OPTIONS } from "./browserHistory";
import { getInitialRouteNames, getStage, type Stage } from "./stages";
import { memberRoutes } from "./memberRoutes";
import { onboardingRoutes } from "./onboardingRoutes";
import { moderationRoutes, noticeRoutes, reportRoutes } from "./safetyRoutes";
import { informationRoutes, settingsRoutes } from "./settingsRoutes";
import { signInRoutes } from "./signInRoutes";
import { Stack } from "./Stack";

interface RootNavigatorProps {
  account: Account | null;
}

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.tint,
    card: colors.page,
    text: colors.text,
    border: colors.line,
    notification: colors.nudge,
  },
};

const ROUTES_BY_STAGE: Record<Stage, React.JSX.Element> = {
  signIn: signInRoutes,
  notice: noticeRoutes,
  onboarding: onboardingRoutes,
  member: memberRoutes,
};

/** The account's state decides which screens exist. A new stage or mode starts a new history. */
export default function RootNavigator({ account }: RootNavigatorProps) {
  const stage = getStage(account);
  const canModerate = account?.user.role === "moderator" && stage !== "notice";
  const routes = getInitialRouteNames(account).map((name) => ({ name }));

  return (
    <NavigationContainer
      key={stage === "member" ? account?.user.activeProfileId : stage}
      theme={THEME}
      initialState={{ routes }}
      linking={BROWSER_HISTORY_OPTIONS}
      documentTitle={{ formatter: () => "Daylit" }}
    >
      <SheetHost>
        <Stack.Navigator
          // The full-screen back swipe of iOS would compete with the sliders.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        >
          {ROUTES_BY_STAGE[stage]}
          {account && reportRoutes}
          {account && settingsRoutes}
          {canModerate && moderationRoutes}
          {informationRoutes}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
