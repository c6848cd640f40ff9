import { RefreshControl } from "react-native";
import { CardPreviewSkeleton } from "../../components/cards/CardPreview";
import BatchCards from "../../components/discovery/BatchCards";
import NudgeMeter from "../../components/discovery/NudgeMeter";
import ErrorState from "../../components/kit/ErrorState";
import Screen from "../../components/kit/Screen";
import HiddenProfileState from "../../components/profile/HiddenProfileState";
import ModeCaption from "../../components/profile/ModeCaption";
import { useActiveProfile } from "../../context/SessionContext";
import { useBatch } from "../../hooks/discovery/useBatch";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useRefetchOnFocus } from "../../hooks/useRefetchOnFocus";
import { formatCount } from "../../util/formatting";

export default function DiscoverScreen() {
  const { visible } = useActiveProfile();
  const { data: batch, error, refetch } = useBatch();
  const refreshProps = usePullToRefresh(refetch);
  useRefetchOnFocus("buildBatch");

  function renderContent() {
    if (!visible) return <HiddenProfileState />;
    if (error && !batch) return <ErrorState error={error} onRetry={refetch} />;
    const cardCount = batch?.cards.length ?? 0;
    return (
      <>
        <NudgeMeter allowance={batch?.allowance} />
        <ModeCaption
          text={
            cardCount > 0 ? `${formatCount(cardCount, "person", "people")} left today` : "Today"
          }
        />
        {batch ? <BatchCards batch={batch} /> : <CardPreviewSkeleton />}
      </>
    );
  }

  return (
    <Screen
      title="Discover"
      background="tint"
      refreshControl={visible ? <RefreshControl {...refreshProps} /> : undefined}
    >
      {renderContent()}
    </Screen>
  );
}
