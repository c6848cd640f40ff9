import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { reportFormSchema } from "../../domain/contract/reports";
import { useCallableMutation } from "../useCallable";

export function useReportForm(profileId: string) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { notes: "" },
  });
  const reason = useController({ control, name: "reason" });
  const notes = useController({ control, name: "notes" });
  const report = useCallableMutation("report");

  return {
    reason: reason.field.value,
    reasonError: reason.fieldState.error?.message,
    changeReason: reason.field.onChange,
    notes: notes.field.value ?? "",
    notesError: notes.fieldState.error?.message,
    changeNotes: notes.field.onChange,
    isSending: report.isPending,
    result: report.data,
    submitForm: () => void handleSubmit((values) => report.mutate({ ...values, profileId }))(),
  };
}
