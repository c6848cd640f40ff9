import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { usePhotoQueue, usePhotoQueueCountQuery } from "../../hooks/photos/usePhotoQueue";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";
import QueryView from "../kit/QueryView";
import { SkeletonBlock, SkeletonRows } from "../kit/Skeleton";
import PhotoReview from "./PhotoReview";

function QueueSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock height={280} radius={radii.sheet} />
      <SkeletonRows rowCount={1} />
    </View>
  );
}

function QueueEnd({ onRestart }: { onRestart: () => void }) {
  const { data: waitingCount = 0, isFetchedAfterMount } = usePhotoQueueCountQuery();
  // The cached count still includes the photo that was just decided.
  if (!isFetchedAfterMount) return <QueueSkeleton />;
  return waitingCount > 0 ? (
    <EmptyState
      icon="images-outline"
      title="End of the queue"
      description="Photos that you skipped, or that have just arrived, are still waiting."
    >
      <Button label="Back to the oldest" onPress={onRestart} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="checkmark-done"
      title="No photos waiting"
      description="Photos that the check can't decide appear here, oldest first."
    >
      <Button label="Check again" variant="secondary" onPress={onRestart} />
    </EmptyState>
  );
}

/** The moderator's photo queue. It fills its parent and has its own scroll view and footer. */
export default function PhotoQueue() {
  const { query, advanceQueue, restartQueue } = usePhotoQueue();
  return (
    <QueryView query={query} skeleton={<QueueSkeleton />}>
      {([photo]) =>
        photo ? (
          <PhotoReview key={photo.id} photo={photo} onDone={() => advanceQueue(photo)} />
        ) : (
          <QueueEnd onRestart={restartQueue} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
