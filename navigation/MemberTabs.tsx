import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FirstRunPrompts from "../components/FirstRunPrompts";
import Icon from "../components/kit/Icon";
import { colors, fonts, sizes } from "../constants/theme";
import { useMatches } from "../context/MatchesContext";
import { useActiveProfile } from "../context/SessionContext";
import { useCallNavigation } from "../hooks/calls/useCallNavigation";
import { useMatchMomentNavigation } from "../hooks/discovery/useMatchMoment";
import { useNudgesReceived } from "../hooks/discovery/useNudgesReceived";
import { useTimeZoneSync } from "../hooks/discovery/useTimeZoneSync";
import { usePushNotifications } from "../hooks/notifications/usePushNotifications";
import MatchesScreen from "../screens/chat/MatchesScreen";
import DiscoverScreen from "../screens/discovery/DiscoverScreen";
import NudgesReceivedScreen from "../screens/discovery/NudgesReceivedScreen";
import OwnProfileScreen from "../screens/profile/OwnProfileScreen";
import SettingsHomeScreen from "../screens/settings/SettingsHomeScreen";
import type { TabRoutes } from "../types/navigation";

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 58;

type TabIcon = "compass" | "sunny" | "chatbubbles" | "person" | "settings";

function buildTabOptions(icon: TabIcon, badgeCount = 0) {
  return ({ route }: { route: { name: string } }): BottomTabNavigationOptions => ({
    tabBarAccessibilityLabel: badgeCount > 0 ? `${route.name}, ${badgeCount} new` : route.name,
    tabBarBadge: badgeCount > 99 ? "99+" : badgeCount || undefined,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} />
      ) : (
        <Icon name={`${icon}-outline`} size={24} color="muted" />
      ),
  });
}

export default function MemberTabs() {
  const insets = useSafeAreaInsets();
  const profile = useActiveProfile();
  const matches = useMatches().data ?? [];
  const unreadCount = matches.reduce(
    (sum, match) => sum + (match.unreadCounts[profile.id] ?? 0),
    0,
  );
  const nudges = useNudgesReceived().data;
  const nudgeCount = profile.visible ? nudges?.unansweredCount : 0;
  useMatchMomentNavigation();
  useTimeZoneSync();
  useCallNavigation();
  usePushNotifications();

  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        }}
      >
        <Tab.Screen
          name="Discover"
          component={DiscoverScreen}
          options={buildTabOptions("compass")}
        />
        <Tab.Screen
          name="Nudges"
          component={NudgesReceivedScreen}
          options={buildTabOptions("sunny", nudgeCount)}
        />
        <Tab.Screen
          name="Matches"
          component={MatchesScreen}
          options={buildTabOptions("chatbubbles", unreadCount)}
        />
        <Tab.Screen
          name="Profile"
          component={OwnProfileScreen}
          options={buildTabOptions("person")}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsHomeScreen}
          options={buildTabOptions("settings")}
        />
      </Tab.Navigator>
      <FirstRunPrompts />
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  label: { fontFamily: fonts.semibold, fontWeight: "normal", fontSize: 11, lineHeight: 15 },
  badge: {
    fontFamily: fonts.bold,
    fontSize: 11,
    color: colors.text,
    backgroundColor: colors.nudge,
  },
});
