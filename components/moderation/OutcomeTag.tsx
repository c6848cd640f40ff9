import type { ReportOutcome } from "../../domain/moderation";
import Tag from "../kit/Tag";

const APPEARANCES = {
  open: { label: "Open", color: "waiting", background: "nudgeTint" },
  none: { label: "Dismissed", color: "text", background: "line" },
  warn: { label: "Warned", color: "danger", background: "dangerTint" },
  suspend: { label: "Suspended", color: "danger", background: "dangerTint" },
  ban: { label: "Banned", color: "page", background: "danger" },
} as const;

export default function OutcomeTag({
  action,
  isLifted,
}: Pick<ReportOutcome, "action" | "isLifted">) {
  const appearance = APPEARANCES[action ?? "open"];
  if (isLifted)
    return <Tag {...APPEARANCES.none} label={`${appearance.label}, lifted`} isCompact />;
  return <Tag {...appearance} isCompact />;
}
