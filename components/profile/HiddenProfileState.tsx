import { useNavigation } from "@react-navigation/native";
import { useActiveProfile } from "../../context/SessionContext";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";

/** Says what a profile with no approved photo is waiting for. */
export default function HiddenProfileState() {
  const navigation = useNavigation();
  const statuses = useActiveProfile().photos.map((photo) => photo.status);
  const openEditor = () => navigation.navigate("ProfileEdit");

  if (statuses.includes("pending") || statuses.includes("needs_review")) {
    const progress = statuses.includes("pending")
      ? "This is usually quick."
      : "A person is taking a look.";
    return (
      <EmptyState
        icon="time-outline"
        title="We're checking your photo"
        description={`${progress} Once a photo is approved, you'll see people and they'll see you.`}
      >
        <Button label="See your photos" variant="secondary" onPress={openEditor} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="camera-outline"
      title="You need an approved photo"
      description="Everyone here has a checked photo. Until you do, your profile is hidden."
    >
      <Button label="Choose a photo" onPress={openEditor} />
    </EmptyState>
  );
}
