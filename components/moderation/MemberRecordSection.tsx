import type { MemberRecord, ReportHistory } from "../../domain/moderation";
import { formatQueueCount } from "../../util/formatQueueCount";
import AppText from "../kit/AppText";
import Section from "../kit/Section";
import CaseLink from "./CaseLink";

interface MemberRecordSectionProps {
  title: string;
  record: MemberRecord;
}

const STATUS_TEXTS: Record<MemberRecord["status"], string> = {
  active: "The account is active.",
  suspended: "The account is suspended.",
  banned: "The account is banned.",
  deleted: "The account has been deleted.",
};

function HistoryList({ label, history }: { label: string; history: ReportHistory }) {
  const { totalCount, latest } = history;
  if (totalCount === 0) return null;
  return (
    <>
      <AppText variant="label">
        {label} · {formatQueueCount(totalCount)}
        {totalCount > latest.length && ` (latest ${latest.length} shown)`}
      </AppText>
      {latest.map((report) => (
        <CaseLink key={report.id} report={report} />
      ))}
    </>
  );
}

export default function MemberRecordSection({ title, record }: MemberRecordSectionProps) {
  const { status, isUnderReview, received, filed } = record;
  const isHeld = status === "active" && isUnderReview;
  return (
    <Section title={title}>
      <AppText variant="help" color="muted">
        {isHeld
          ? "The account is hidden until its underage reports are reviewed."
          : STATUS_TEXTS[status]}
        {received.totalCount + filed.totalCount === 0 && " No other reports, made or received."}
      </AppText>
      <HistoryList label="Other reports about them" history={received} />
      <HistoryList label="Other reports they made" history={filed} />
    </Section>
  );
}
