import EmptyState from "../../components/kit/EmptyState";
import Screen from "../../components/kit/Screen";
import DecisionCard from "../../components/moderation/DecisionCard";
import PagedList from "../../components/moderation/PagedList";
import { useDecisionLog } from "../../hooks/moderation/useModerationQueries";
import type { ScreenProps } from "../../types/navigation";

export default function RecentDecisionsScreen({ navigation }: ScreenProps<"RecentDecisions">) {
  const query = useDecisionLog();
  const openCase = (reportId: string) => navigation.navigate("ReportCase", { reportId });

  return (
    <Screen title="Recent decisions" layout="fixed" isWide>
      <PagedList
        query={query}
        onRefresh={query.refetch}
        renderItem={(decision) => <DecisionCard decision={decision} onOpenCase={openCase} />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="No decisions yet"
            description="Every decision on a report or a photo is listed here, with who made it and why."
          />
        }
      />
    </Screen>
  );
}
