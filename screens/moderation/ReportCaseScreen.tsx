import { useState } from "react";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import { SkeletonRows } from "../../components/kit/Skeleton";
import CaseActions from "../../components/moderation/CaseActions";
import CaseDetails from "../../components/moderation/CaseDetails";
import CaseSummary from "../../components/moderation/CaseSummary";
import { useReportCase } from "../../hooks/moderation/useModerationQueries";
import type { ScreenProps } from "../../types/navigation";

export default function ReportCaseScreen({ route }: ScreenProps<"ReportCase">) {
  const [submissionIndex, setSubmissionIndex] = useState(0);
  const query = useReportCase(route.params.reportId, submissionIndex);
  const footer = query.data && (
    <CaseActions reportCase={query.data} onSelectSubmission={setSubmissionIndex} />
  );

  return (
    <Screen title="Case" footer={footer} isWide>
      <QueryView query={query}>
        {(reportCase) =>
          query.isPlaceholderData ? (
            <SkeletonRows />
          ) : (
            <>
              <CaseSummary reportCase={reportCase} onSelectSubmission={setSubmissionIndex} />
              <CaseDetails reportCase={reportCase} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
