import { StyleSheet, View } from "react-native";
import AppText from "../../components/kit/AppText";
import EmptyState from "../../components/kit/EmptyState";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import PastMatchRow from "../../components/safety/PastMatchRow";
import { spacing } from "../../constants/theme";
import { useCallableQuery } from "../../hooks/useCallable";

export default function PastMatchesScreen() {
  const query = useCallableQuery("listPastMatches", {});
  return (
    <Screen title="Report a past match">
      <QueryView query={query}>
        {(pastMatches) =>
          pastMatches.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title="No past matches"
              description="If a match goes away, you can report them here. To report a current match, open the menu in your chat."
            />
          ) : (
            <>
              <AppText color="muted">
                You can report someone even after your conversation has gone.
              </AppText>
              <View style={styles.rows}>
                {pastMatches.map((match) => (
                  <PastMatchRow key={match.profileId} {...match} />
                ))}
              </View>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
