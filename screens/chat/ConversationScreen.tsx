import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Conversation from "../../components/chat/Conversation";
import ConversationMenu from "../../components/chat/ConversationMenu";
import ConversationTitle from "../../components/chat/ConversationTitle";
import ThreadSkeleton from "../../components/chat/ThreadSkeleton";
import Button from "../../components/kit/Button";
import EmptyState from "../../components/kit/EmptyState";
import IconButton from "../../components/kit/IconButton";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import { spacing } from "../../constants/theme";
import { useMatch, type MatchWithCard } from "../../context/MatchesContext";
import { useStartCall } from "../../hooks/calls/useStartCall";
import type { ScreenProps } from "../../types/navigation";

function renderTitle(match: MatchWithCard | null | undefined) {
  if (!match) return "Chat";
  return match.card ? (
    <ConversationTitle matchId={match.id} card={match.card} />
  ) : (
    DELETED_USER_NAME
  );
}

export default function ConversationScreen({ navigation, route }: ScreenProps<"Chat">) {
  const matchQuery = useMatch(route.params.matchId);
  const match = matchQuery.data;
  const startCall = useStartCall();
  // A copy, because the menu must outlive the match that it ends.
  const [menuMatch, setMenuMatch] = useState<MatchWithCard | null>(null);
  const openMatches = () => navigation.popTo("Tabs", { screen: "Matches" });

  const headerActions = match && (
    <>
      {match.card && (
        <IconButton icon="videocam" label="Video call" onPress={() => startCall(match.id)} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label="More options"
        onPress={() => setMenuMatch(match)}
      />
    </>
  );
  const skeleton = (
    <View style={styles.skeleton}>
      <ThreadSkeleton />
    </View>
  );

  return (
    <>
      <Screen
        title={renderTitle(match)}
        headerActions={headerActions}
        layout={match === null ? "scroll" : "fixed"}
      >
        <QueryView query={matchQuery} skeleton={skeleton}>
          {(loadedMatch) =>
            loadedMatch ? (
              <Conversation match={loadedMatch} />
            ) : (
              <EmptyState
                icon="chatbubbles-outline"
                title={ERROR_MESSAGES.match_unavailable}
                description="Messages can't be sent here. If something felt wrong, you can still tell us."
              >
                <Button label="Back to Matches" onPress={openMatches} />
                <Button
                  label="Report a past match"
                  variant="text"
                  onPress={() => navigation.navigate("PastMatches")}
                />
              </EmptyState>
            )
          }
        </QueryView>
      </Screen>
      {menuMatch && (
        <ConversationMenu
          match={menuMatch}
          onMatchEnded={openMatches}
          onClose={() => setMenuMatch(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: "flex-end", padding: spacing.gutter },
});
