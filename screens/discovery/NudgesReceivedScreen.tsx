import { RefreshControl } from "react-native";
import AnsweredNudgeRow from "../../components/discovery/AnsweredNudgeRow";
import NudgeCountCard from "../../components/discovery/NudgeCountCard";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import { SkeletonBlock, SkeletonRows } from "../../components/kit/Skeleton";
import HiddenProfileState from "../../components/profile/HiddenProfileState";
import { radii } from "../../constants/theme";
import { useActiveProfile } from "../../context/SessionContext";
import { useNudgesReceived } from "../../hooks/discovery/useNudgesReceived";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useRefetchOnFocus } from "../../hooks/useRefetchOnFocus";

const SKELETON = (
  <>
    <SkeletonBlock height={280} radius={radii.card} />
    <SkeletonRows rowCount={3} />
  </>
);

export default function NudgesReceivedScreen() {
  const { visible } = useActiveProfile();
  const nudges = useNudgesReceived();
  const refreshProps = usePullToRefresh(nudges.refetch);
  useRefetchOnFocus("listNudgesReceived");

  if (!visible) {
    return (
      <Screen title="Nudges">
        <HiddenProfileState />
      </Screen>
    );
  }
  return (
    <Screen title="Nudges" refreshControl={<RefreshControl {...refreshProps} />}>
      <QueryView query={nudges} skeleton={SKELETON}>
        {({ unansweredCount, answered }) => (
          <>
            <NudgeCountCard count={unansweredCount} />
            {answered.length > 0 && (
              <Section title="Answered">
                {answered.map((nudge) => (
                  <AnsweredNudgeRow key={nudge.card.profileId} {...nudge} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
