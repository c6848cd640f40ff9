import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { radii, sizes, spacing } from "../../constants/theme";
import type { QueuedPhoto } from "../../domain/contract/photos";
import Notice from "../kit/Notice";
import Photo from "../kit/Photo";
import Tag from "../kit/Tag";
import Touchable from "../kit/Touchable";
import FindingList from "./FindingList";
import PhotoOwnerRow from "./PhotoOwnerRow";
import PhotoReviewActions from "./PhotoReviewActions";
import PhotoViewer from "./PhotoViewer";
import ScoreMeter from "./ScoreMeter";

interface PhotoReviewProps {
  photo: QueuedPhoto;
  onDone: () => void;
}

const TWO_COLUMN_MIN_WIDTH = 1.6 * sizes.column;

export default function PhotoReview({ photo, onDone }: PhotoReviewProps) {
  const [zoomedUrl, setZoomedUrl] = useState<string | null>(null);
  const [imageState, setImageState] = useState<"loading" | "loaded" | "failed">("loading");
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, hasTwoColumns && styles.columns]}>
        <Touchable
          aria-label="Zoom in on the photo"
          onPress={() => setZoomedUrl(photo.fullUrl)}
          style={hasTwoColumns && styles.column}
        >
          {/* Uncropped, so that nothing at the edges is approved unseen. */}
          <Photo
            url={photo.cardUrl}
            contentFit="contain"
            onLoad={() => setImageState("loaded")}
            onError={() => setImageState("failed")}
            style={styles.photo}
          />
          <Tag label="Zoom" icon="expand-outline" background="page" isCompact style={styles.zoom} />
        </Touchable>
        <View style={[styles.details, hasTwoColumns && styles.column]}>
          {imageState === "failed" && (
            <Notice tone="danger" title="This photo didn't load.">
              Check your connection, skip it and come back to it.
            </Notice>
          )}
          <PhotoOwnerRow photo={photo} onZoom={setZoomedUrl} />
          {photo.score !== null && <ScoreMeter score={photo.score} />}
          <FindingList findings={photo.findings} />
        </View>
      </ScrollView>
      <PhotoReviewActions
        photoId={photo.id}
        isPhotoShown={imageState === "loaded"}
        onDone={onDone}
      />
      {zoomedUrl !== null && <PhotoViewer url={zoomedUrl} onClose={() => setZoomedUrl(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xl },
  column: { flex: 1 },
  details: { gap: spacing.md },
  photo: { width: "100%", aspectRatio: 1.1, borderRadius: radii.sheet },
  zoom: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
