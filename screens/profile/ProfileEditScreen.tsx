import Button from "../../components/kit/Button";
import Screen from "../../components/kit/Screen";
import PhotoEditor from "../../components/photos/PhotoEditor";
import AboutFields from "../../components/profile/AboutFields";
import PreferenceFields from "../../components/profile/PreferenceFields";
import { useProfileEditor } from "../../hooks/profile/useProfileEditor";
import { useScreenExit } from "../../hooks/useScreenExit";
import type { ScreenProps } from "../../types/navigation";
import { showToast } from "../../util/toasts";
import UnsavedChangesGuard from "../../components/profile/UnsavedChangesGuard";

export default function ProfileEditScreen({ route }: ScreenProps<"ProfileEdit">) {
  const isPreferencesOnly = route.params?.isPreferencesOnly ?? false;
  const { closeScreen } = useScreenExit();
  // A restored draft of the name or bio would be published without being on screen.
  const editor = useProfileEditor(
    () => {
      showToast("Profile saved.");
      closeScreen();
    },
    { keepsDraft: !isPreferencesOnly },
  );

  return (
    <Screen
      title={isPreferencesOnly ? "Preferences" : "Edit profile"}
      footer={<Button label="Save" isLoading={editor.isSaving} onPress={editor.saveProfile} />}
    >
      {!isPreferencesOnly && (
        <>
          <PhotoEditor />
          <AboutFields control={editor.control} />
        </>
      )}
      <PreferenceFields control={editor.control} />
      <UnsavedChangesGuard
        isActive={editor.hasDraft && !editor.isSaving}
        onDiscard={editor.discardDraft}
      />
    </Screen>
  );
}
