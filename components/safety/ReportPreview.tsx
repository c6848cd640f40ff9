import { useCallableQuery } from "../../hooks/useCallable";
import AppText from "../kit/AppText";
import Button from "../kit/Button";
import Field from "../kit/Field";
import { SkeletonRows } from "../kit/Skeleton";
import AttachedMessages from "./AttachedMessages";

interface ReportPreviewProps {
  matchId: string;
  displayName: string;
}

/** A failed preview never prevents a report, because the server attaches the messages itself. */
export default function ReportPreview({ matchId, displayName }: ReportPreviewProps) {
  const { data: messages, error, refetch } = useCallableQuery("previewReport", { matchId });

  if (messages?.length === 0) return null;
  return (
    <Field label="Messages we'll attach">
      {messages && (
        <AttachedMessages messages={messages} reporterName="You" reportedName={displayName} />
      )}
      {!messages && !error && <SkeletonRows rowCount={2} />}
      {!messages && error && (
        <>
          <AppText variant="help" color="muted">
            {"We can't show them right now, but they'll still be attached."}
          </AppText>
          <Button label="Try again" variant="text" onPress={() => void refetch()} />
        </>
      )}
    </Field>
  );
}
