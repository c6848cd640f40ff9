import Button from "../../components/kit/Button";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import { SkeletonRows } from "../../components/kit/Skeleton";
import AccountMenu from "../../components/onboarding/AccountMenu";
import OnboardingProgress from "../../components/onboarding/OnboardingProgress";
import PhotoEditor from "../../components/photos/PhotoEditor";
import AboutFields from "../../components/profile/AboutFields";
import PreferenceFields from "../../components/profile/PreferenceFields";
import { MODE_LABELS } from "../../constants/labels";
import { useAccount, useActiveProfile } from "../../context/SessionContext";
import { useProfileEditor } from "../../hooks/profile/useProfileEditor";
import type { ScreenProps } from "../../types/navigation";
import { showToast } from "../../util/toasts";

const TITLE = "Your profile";

function ProfileSetup({ navigation }: ScreenProps<"ProfileSetup">) {
  const { hasLocation } = useAccount().user;
  const { mode, photos } = useActiveProfile();
  const editor = useProfileEditor(() => {
    if (!hasLocation) navigation.navigate("LocationPrompt");
  });

  function submitProfile() {
    if (photos.some((photo) => photo.status !== "rejected")) editor.saveProfile();
    else showToast("Add a photo of yourself, and let it finish uploading.", "error");
  }

  return (
    <Screen
      title={TITLE}
      headerActions={<AccountMenu />}
      footer={<Button label="Continue" isLoading={editor.isSaving} onPress={submitProfile} />}
    >
      {hasLocation ? (
        <Notice
          icon={MODE_LABELS[mode].icon}
          title={`This is your ${MODE_LABELS[mode].name} profile.`}
        >
          Nothing carries over from your other one.
        </Notice>
      ) : (
        <OnboardingProgress step="profile" />
      )}
      <PhotoEditor />
      <AboutFields control={editor.control} />
      <PreferenceFields control={editor.control} />
    </Screen>
  );
}

export default function ProfileSetupScreen(props: ScreenProps<"ProfileSetup">) {
  const { profile } = useAccount();
  // The reply to `chooseMode` can arrive before the listener delivers the new profile.
  if (profile === null) {
    return (
      <Screen title={TITLE}>
        <SkeletonRows />
      </Screen>
    );
  }
  return <ProfileSetup key={profile.id} {...props} />;
}
