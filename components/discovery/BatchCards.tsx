import { useNavigation } from "@react-navigation/native";
import type { Batch } from "../../domain/contract/discovery";
import { BATCH_SIZE } from "../../domain/limits";
import { MINUTE_MS } from "../../domain/time";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDuration } from "../../util/formatting";
import CardPreview, { CardPreviewSkeleton } from "../cards/CardPreview";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";

interface BatchCardsProps {
  batch: Batch;
}

export default function BatchCards({ batch }: BatchCardsProps) {
  const navigation = useNavigation();
  const nowMs = useCurrentTime(MINUTE_MS);
  const openPreferences = () => navigation.navigate("ProfileEdit", { isPreferencesOnly: true });

  if (batch.cards.length > 0 || batch.isSearching) {
    return (
      <>
        {batch.cards.map((card) => (
          <CardPreview
            key={card.profileId}
            card={card}
            onPress={() => navigation.navigate("ProfileDetail", { profileId: card.profileId })}
          />
        ))}
        {batch.isSearching && <CardPreviewSkeleton />}
      </>
    );
  }
  if (batch.drawnCount === 0) {
    return (
      <EmptyState
        icon="telescope-outline"
        title="No one nearby yet — widen your distance."
        description="A wider distance or age range takes effect straight away."
      >
        <Button label="Change preferences" onPress={openPreferences} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="moon-outline"
      title="That's everyone for today."
      description={`We'll look for new people in ${formatDuration(batch.nextBatchAtMs - nowMs)}.`}
    >
      <Button
        label="See your matches"
        onPress={() => navigation.navigate("Tabs", { screen: "Matches" })}
      />
      {batch.drawnCount < BATCH_SIZE && (
        <Button label="Change preferences" variant="text" onPress={openPreferences} />
      )}
    </EmptyState>
  );
}
