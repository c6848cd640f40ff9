import { StackActions, useNavigation } from "@react-navigation/native";
import { REASON_LABELS } from "../../constants/reportLabels";
import type { ReportOutcome } from "../../domain/moderation";
import { formatDate } from "../../util/formatting";
import Icon from "../kit/Icon";
import ListRow from "../kit/ListRow";
import OutcomeTag from "./OutcomeTag";

interface CaseLinkProps {
  report: ReportOutcome;
  onOpen?: () => void;
}

export default function CaseLink({ report, onOpen }: CaseLinkProps) {
  const navigation = useNavigation();

  function openCase() {
    onOpen?.();
    navigation.dispatch(StackActions.push("ReportCase", { reportId: report.id }));
  }

  return (
    <ListRow
      label={REASON_LABELS[report.reason].name}
      description={formatDate(report.createdAtMs)}
      accessory={
        <>
          <OutcomeTag {...report} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </>
      }
      onPress={openCase}
    />
  );
}
