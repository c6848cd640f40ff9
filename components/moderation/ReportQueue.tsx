import { StyleSheet, View } from "react-native";
import { MINUTE_MS } from "../../domain/time";
import { useReportCounts, useReportQueue } from "../../hooks/moderation/useModerationQueries";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatQueueCount } from "../../util/formatQueueCount";
import AppText from "../kit/AppText";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";
import IconButton from "../kit/IconButton";
import PagedList from "./PagedList";
import QueuedReportRow from "./QueuedReportRow";

export default function ReportQueue() {
  const queue = useReportQueue();
  const { data: counts, refetch: refetchCounts } = useReportCounts();
  const nowMs = useCurrentTime(MINUTE_MS);
  const refreshQueue = () => Promise.all([queue.refetch(), refetchCounts()]);

  const header = counts?.openCount ? (
    <View style={styles.header}>
      <AppText variant="help" color="muted" style={styles.summary}>
        {formatQueueCount(counts.openCount)} open
        {counts.underageCount > 0 && ` · ${formatQueueCount(counts.underageCount)} underage`}
      </AppText>
      <IconButton
        icon="refresh"
        label="Refresh"
        isDisabled={queue.isFetching}
        onPress={() => void refreshQueue()}
      />
    </View>
  ) : null;

  return (
    <PagedList
      query={queue}
      header={header}
      onRefresh={refreshQueue}
      renderItem={(report) => <QueuedReportRow report={report} nowMs={nowMs} />}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title="No open reports"
          description="Every report has been reviewed. New ones arrive here."
        >
          <Button
            label="Check again"
            variant="secondary"
            isLoading={queue.isFetching}
            onPress={() => void refreshQueue()}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
});
