import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useServices } from "../../context/ServicesContext";
import { decisionFormSchema } from "../../domain/contract/moderation";
import type { ReportCase } from "../../domain/moderation";
import type { SanctionAction } from "../../domain/reports";
import { callFunction } from "../../networking/callFunction";

export type CaseAction = SanctionAction | "dismiss" | "lift";
export type DecisionForm = ReturnType<typeof useDecisionForm>;

const DEFAULT_SUSPENSION_DAYS = 7;

export function useDecisionForm(reportCase: ReportCase, onDecided: () => void) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(decisionFormSchema),
    defaultValues: { note: "", reason: reportCase.reason, dayCount: DEFAULT_SUSPENSION_DAYS },
  });

  const decision = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: (action: CaseAction) => {
      const input = { ...getValues(), reportId: reportCase.id };
      if (action === "lift") return callFunction(backend, "liftSanction", input);
      const { submissionCount } = reportCase;
      return callFunction(backend, "decideReport", { ...input, action, submissionCount });
    },
    onSuccess: onDecided,
    // A refusal usually means that the case has changed, so it is reloaded then too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ["getReportCase"] }),
  });

  return {
    control,
    error: decision.error,
    isSaving: decision.isPending,
    clearError: decision.reset,
    submitForm: (action: CaseAction) => void handleSubmit(() => decision.mutate(action))(),
  };
}
