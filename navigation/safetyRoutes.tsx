import ModeratorConsoleScreen from "../screens/moderation/ModeratorConsoleScreen";
import AccountNoticeScreen from "../screens/safety/AccountNoticeScreen";
import { Stack } from "./Stack";

export const noticeRoutes = <Stack.Screen name="AccountNotice" component={AccountNoticeScreen} />;

export const reportRoutes = <></>;

export const moderationRoutes = (
  <Stack.Screen name="ModeratorConsole" component={ModeratorConsoleScreen} />
);
