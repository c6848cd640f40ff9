import { REASON_LABELS } from "../../constants/reportLabels";
import type { ReportReason } from "../../domain/reports";
import Tag from "../kit/Tag";

const URGENT_COLORS = { color: "danger", background: "dangerTint" } as const;

export default function ReasonTag({ reason }: { reason: ReportReason }) {
  const { name, icon } = REASON_LABELS[reason];
  return <Tag label={name} icon={icon} isCompact {...(reason === "underage" && URGENT_COLORS)} />;
}
