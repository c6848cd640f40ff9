import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type DefaultValues } from "react-hook-form";
import { useActiveProfile } from "../../context/SessionContext";
import { profileDetailsSchema, type ProfileDetails } from "../../domain/contract/profiles";
import type { ProfileDocument } from "../../domain/documents/profile";
import { readStoredValue, writeStoredValue } from "../../util/deviceStorage";
import { showErrorToast, showToast } from "../../util/toasts";
import { useCallableMutation } from "../useCallable";

type ProfileDraft = DefaultValues<ProfileDetails>;

function getSavedDetails(profile: ProfileDocument): ProfileDraft {
  const { displayName, bio, interestedIn, ageMin, ageMax, maxDistanceKm } = profile;
  const gender = profile.gender ?? undefined;
  return { displayName, bio, gender, interestedIn, ageMin, ageMax, maxDistanceKm };
}

/**
 * The form for the active profile. With `keepsDraft`, each edit is stored on the device, because
 * Android can kill the app while the camera is open.
 */
export function useProfileEditor(onSaved: () => void, { keepsDraft = true } = {}) {
  const profile = useActiveProfile();
  const draftKey = `profileDraft:${profile.id}`;
  const { control, formState, handleSubmit, reset, subscribe } = useForm<ProfileDetails>({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: getSavedDetails(profile),
  });
  const save = useCallableMutation("saveProfile", {
    onSuccess: deleteDraft,
  });

  function deleteDraft() {
    if (keepsDraft) writeStoredValue(draftKey, null).catch(showErrorToast);
  }

  useEffect(() => {
    if (!keepsDraft) return;
    readStoredValue<ProfileDraft>(draftKey)
      .then((draft) => draft && reset(draft, { keepDefaultValues: true }))
      .catch(showErrorToast);

    return subscribe({
      formState: { values: true },
      callback: ({ type, values }) => {
        if (type === "change") writeStoredValue(draftKey, values).catch(showErrorToast);
      },
    });
  }, [keepsDraft, draftKey, reset, subscribe]);

  function saveProfile() {
    void handleSubmit(
      (details) => save.mutate({ profileId: profile.id, details }, { onSuccess: onSaved }),
      () => showToast("A few details need another look.", "error"),
    )();
  }

  function discardDraft() {
    reset();
    deleteDraft();
  }

  return {
    control,
    hasDraft: formState.isDirty,
    isSaving: save.isPending,
    saveProfile,
    discardDraft,
  };
}
