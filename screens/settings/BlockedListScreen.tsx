import { FlatList, StyleSheet } from "react-native";
import AppText from "../../components/kit/AppText";
import EmptyState from "../../components/kit/EmptyState";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import BlockedRow from "../../components/settings/BlockedRow";
import { spacing } from "../../constants/theme";
import { useCallableQuery } from "../../hooks/useCallable";

export default function BlockedListScreen() {
  const query = useCallableQuery("listBlocks", {});
  const profiles = query.data ?? [];

  return (
    <Screen title="Blocked people" layout="fixed">
      <FlatList
        data={profiles}
        keyExtractor={({ profileId }) => profileId}
        renderItem={({ item }) => <BlockedRow profile={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          profiles.length > 0 ? (
            <AppText color="muted" style={styles.introduction}>
              You and these people are hidden from each other in both modes.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="ban-outline"
                title="Nobody is blocked"
                description="You can block anyone from their profile, a chat or a call. They're never told."
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter },
  introduction: { marginBottom: spacing.sm },
});
