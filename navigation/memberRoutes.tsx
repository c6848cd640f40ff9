import VideoCallScreen from "../screens/calls/VideoCallScreen";
import ConversationScreen from "../screens/chat/ConversationScreen";
import MemberTabs from "./MemberTabs";
import { Stack } from "./Stack";

export const memberRoutes = (
  <>
    <Stack.Screen name="Tabs" component={MemberTabs} />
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
