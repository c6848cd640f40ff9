import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import ConversationMenu from "../../components/chat/ConversationMenu";
import MatchRow from "../../components/chat/MatchRow";
import Button from "../../components/kit/Button";
import EmptyState from "../../components/kit/EmptyState";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import { SkeletonRows } from "../../components/kit/Skeleton";
import { spacing } from "../../constants/theme";
import { useMatches, type MatchWithCard } from "../../context/MatchesContext";
import { MINUTE_MS } from "../../domain/time";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { buildMatchSections } from "../../util/chat/matchSections";

export default function MatchesScreen() {
  const navigation = useNavigation();
  const matches = useMatches();
  const nowMs = useCurrentTime(MINUTE_MS);
  const [menuMatch, setMenuMatch] = useState<MatchWithCard | null>(null);
  const closeMenu = () => setMenuMatch(null);

  const skeleton = (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title="No matches yet"
      description="When you and someone Nudge each other, you can chat and call here."
    >
      <Button
        label="Go to Discover"
        onPress={() => navigation.navigate("Tabs", { screen: "Discover" })}
      />
    </EmptyState>
  );

  return (
    <Screen title="Matches" layout="fixed">
      <QueryView query={matches} skeleton={skeleton}>
        {(data) => (
          <SectionList
            sections={buildMatchSections(data)}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <View style={styles.sectionHeader}>
                <Section title={section.title} />
              </View>
            )}
            renderItem={({ item: match }) => (
              <MatchRow
                match={match}
                nowMs={nowMs}
                onOpen={() => navigation.navigate("Chat", { matchId: match.id })}
                onOpenMenu={() => setMenuMatch(match)}
              />
            )}
            ListEmptyComponent={emptyState}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
      {menuMatch && (
        <ConversationMenu match={menuMatch} onMatchEnded={closeMenu} onClose={closeMenu} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.gutter },
  list: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  sectionHeader: { padding: spacing.sm, paddingTop: spacing.md },
});
