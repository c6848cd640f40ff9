import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import type { PhotoUpload, UploadState } from "../../types/photoUpload";
import PhotoTile from "./PhotoTile";

interface UploadTileProps {
  photoNumber: number;
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

const RETRY_TAG = { label: "Retry", icon: "refresh", color: "danger" } as const;
const SENDING_TAG = { label: "Sending", icon: "arrow-up-circle", color: "accent" } as const;

function getPercentage(state: UploadState): number {
  if (state.type === "sending") return Math.round(state.progress * 100);
  return state.type === "sent" ? 100 : 0;
}

export default function UploadTile({ photoNumber, upload, onRetry, onRemove }: UploadTileProps) {
  const tileProps = { photoNumber, url: upload.previewUri, isFaded: true, onRemove };
  if (upload.state.type === "failed") {
    return <PhotoTile {...tileProps} tag={RETRY_TAG} onPress={onRetry} />;
  }

  const percentage = getPercentage(upload.state);
  return (
    <PhotoTile {...tileProps} tag={SENDING_TAG}>
      <View
        role="progressbar"
        accessible
        aria-label={`Sending photo ${photoNumber}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  track: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xxl + spacing.xs,
    height: 6,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  fill: { height: "100%", backgroundColor: colors.accent },
});
