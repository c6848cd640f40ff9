import VideoCallScreen from "../screens/calls/VideoCallScreen";
import ConversationScreen from "../screens/chat/ConversationScreen";
import MatchMomentScreen from "../screens/discovery/MatchMomentScreen";
import MatchProfileScreen from "../screens/discovery/MatchProfileScreen";
import ProfileDetailScreen from "../screens/discovery/ProfileDetailScreen";
import ProfileEditScreen from "../screens/profile/ProfileEditScreen";
import MemberTabs from "./MemberTabs";
import { locationAndModeRoutes } from "./onboardingRoutes";
import { Stack } from "./Stack";

export const memberRoutes = (
  <>
    <Stack.Screen name="Tabs" component={MemberTabs} />
    <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
    <Stack.Screen
      name="MatchMoment"
      component={MatchMomentScreen}
      options={{ animation: "fade" }}
    />
    <Stack.Screen name="MatchProfile" component={MatchProfileScreen} />
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    {locationAndModeRoutes}
    <Stack.Screen
      name="Chat"
      component={ConversationScreen}
      getId={({ params }) => params.matchId}
    />
    <Stack.Screen
      name="VideoCall"
      component={VideoCallScreen}
      options={{ animation: "fade", gestureEnabled: false }}
    />
  </>
);
