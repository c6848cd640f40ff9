import { View } from "react-native";
import { REJECT_REASON_LABELS } from "../../constants/photoTexts";
import { DELETED_USER_NAME, REASON_LABELS } from "../../constants/reportLabels";
import type { DecisionDetails } from "../../domain/decisions";
import type { LoggedDecision } from "../../domain/moderation";
import { formatCount, formatDateTime } from "../../util/formatting";
import AppText from "../kit/AppText";
import Touchable from "../kit/Touchable";
import { cardStyles } from "./cardStyles";

interface DecisionCardProps {
  decision: LoggedDecision;
  onOpenCase?: (reportId: string) => void;
}

function describeDecision(details: DecisionDetails): string {
  switch (details.action) {
    case "dismiss":
      return "Report dismissed";
    case "warn":
      return `Warned · ${REASON_LABELS[details.reason].name}`;
    case "suspend":
      return `Suspended for ${formatCount(details.dayCount, "day")} · ${REASON_LABELS[details.reason].name}`;
    case "ban":
      return `Banned · ${REASON_LABELS[details.reason].name}`;
    case "lift":
      return "Sanction lifted";
    case "approve_photo":
      return "Photo approved";
    case "reject_photo":
      return `Photo rejected · ${REJECT_REASON_LABELS[details.reason]}`;
    case "take_down_photo":
      return `Photo taken down · ${REJECT_REASON_LABELS[details.reason]}`;
  }
}

export default function DecisionCard({ decision, onOpenCase }: DecisionCardProps) {
  const { details, subjectName, moderatorEmail, decidedAtMs } = decision;
  const isAdverse = "reason" in details;
  const content = (
    <>
      <AppText variant="bodyBold">
        {subjectName === "" ? "New member" : (subjectName ?? DELETED_USER_NAME)}
      </AppText>
      <AppText variant="label" color={isAdverse ? "danger" : "success"}>
        {describeDecision(details)}
      </AppText>
      {"note" in details && <AppText variant="help">{details.note}</AppText>}
      <AppText variant="counter" color="muted">
        {formatDateTime(decidedAtMs)} · {moderatorEmail ?? "a former moderator"}
      </AppText>
    </>
  );

  if (!onOpenCase || !("reportId" in details))
    return <View style={cardStyles.card}>{content}</View>;
  return (
    <Touchable onPress={() => onOpenCase(details.reportId)} style={cardStyles.card}>
      {content}
    </Touchable>
  );
}
