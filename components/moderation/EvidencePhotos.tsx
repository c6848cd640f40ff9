import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PHOTO_ASPECT_RATIO, radii, spacing } from "../../constants/theme";
import type { EvidencePhoto } from "../../domain/moderation";
import AppText from "../kit/AppText";
import Photo from "../kit/Photo";
import TextLink from "../kit/TextLink";
import Touchable from "../kit/Touchable";
import PhotoViewer from "../photoReview/PhotoViewer";
import TakeDownPhotoSheet from "../photoReview/TakeDownPhotoSheet";

function EvidencePhotoTile({ photo, label }: { photo: EvidencePhoto; label: string }) {
  const queryClient = useQueryClient();
  const [overlay, setOverlay] = useState<"viewer" | "takeDown" | null>(null);
  const closeOverlay = () => setOverlay(null);

  function handleTakenDown() {
    closeOverlay();
    void queryClient.invalidateQueries({ queryKey: ["getReportCase"] });
  }

  return (
    <View style={styles.tile}>
      <Touchable aria-label={`Zoom in on ${label}`} onPress={() => setOverlay("viewer")}>
        <Photo url={photo.url} style={styles.photo} />
      </Touchable>
      {photo.isApproved ? (
        <TextLink label="Take down" color="danger" onPress={() => setOverlay("takeDown")} />
      ) : (
        <AppText variant="help" color="muted" isCentered style={styles.removed}>
          Removed
        </AppText>
      )}
      {overlay === "viewer" && <PhotoViewer url={photo.url} label={label} onClose={closeOverlay} />}
      {overlay === "takeDown" && (
        <TakeDownPhotoSheet
          photoId={photo.id}
          onTakenDown={handleTakenDown}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

export default function EvidencePhotos({ photos }: { photos: EvidencePhoto[] }) {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <EvidencePhotoTile key={photo.id} photo={photo} label={`photo ${index + 1}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  tile: { width: "33.33%", paddingHorizontal: spacing.xs },
  photo: { width: "100%", aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.field },
  removed: { paddingVertical: spacing.md },
});
