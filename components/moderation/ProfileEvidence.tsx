import { MODE_LABELS } from "../../constants/labels";
import type { Submission } from "../../domain/moderation";
import { formatCount } from "../../util/formatting";
import AppText from "../kit/AppText";
import Notice from "../kit/Notice";
import Section from "../kit/Section";
import EvidencePhotos from "./EvidencePhotos";

export default function ProfileEvidence({
  profile,
  photos,
}: Pick<Submission, "profile" | "photos">) {
  if (profile === null)
    return <Notice>The profile was deleted before this report was made.</Notice>;

  const missingCount = profile.photoIds.length - photos.length;
  return (
    <Section title="Profile when reported">
      <AppText variant="help" color="muted">
        {MODE_LABELS[profile.mode].name} mode · {formatCount(profile.photoIds.length, "photo")}
      </AppText>
      {profile.bio !== "" && <AppText selectable>{profile.bio}</AppText>}
      <EvidencePhotos photos={photos} />
      {missingCount > 0 && (
        <Notice tone="waiting">{`We haven't been able to copy ${formatCount(missingCount, "photo")}.`}</Notice>
      )}
    </Section>
  );
}
