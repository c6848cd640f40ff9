import ModeratorConsoleScreen from "../screens/moderation/ModeratorConsoleScreen";
import RecentDecisionsScreen from "../screens/moderation/RecentDecisionsScreen";
import ReportCaseScreen from "../screens/moderation/ReportCaseScreen";
import AccountNoticeScreen from "../screens/safety/AccountNoticeScreen";
import PastMatchesScreen from "../screens/safety/PastMatchesScreen";
import ReportScreen from "../screens/safety/ReportScreen";
import { Stack } from "./Stack";

export const noticeRoutes = <Stack.Screen name="AccountNotice" component={AccountNoticeScreen} />;

export const reportRoutes = (
  <>
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="PastMatches" component={PastMatchesScreen} />
  </>
);

export const moderationRoutes = (
  <>
    <Stack.Screen name="ModeratorConsole" component={ModeratorConsoleScreen} />
    <Stack.Screen name="ReportCase" component={ReportCaseScreen} />
    <Stack.Screen name="RecentDecisions" component={RecentDecisionsScreen} />
  </>
);
