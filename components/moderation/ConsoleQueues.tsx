import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useReportCounts } from "../../hooks/moderation/useModerationQueries";
import { usePhotoQueueCount } from "../../hooks/photos/usePhotoQueue";
import { formatQueueCount } from "../../util/formatQueueCount";
import SegmentedTabs from "../kit/SegmentedTabs";
import PhotoQueue from "../photoReview/PhotoQueue";
import ReportQueue from "./ReportQueue";

function formatTabLabel(name: string, count: number | undefined): string {
  return count === undefined ? name : `${name} · ${formatQueueCount(count)}`;
}

export default function ConsoleQueues() {
  const [queueName, setQueueName] = useState<"reports" | "photos">("reports");
  const reportCount = useReportCounts().data?.openCount;
  const photoCount = usePhotoQueueCount();
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={[
            { key: "reports", label: formatTabLabel("Reports", reportCount) },
            { key: "photos", label: formatTabLabel("Photos", photoCount) },
          ]}
          selectedKey={queueName}
          onSelect={setQueueName}
        />
      </View>
      {queueName === "reports" ? <ReportQueue /> : <PhotoQueue />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
