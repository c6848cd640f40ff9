import { StyleSheet, View } from "react-native";
import { PHOTO_STATUS_TAGS } from "../../constants/photoTexts";
import { colors, PHOTO_ASPECT_RATIO, radii, sizes, spacing } from "../../constants/theme";
import type { QueuedPhoto } from "../../domain/contract/photos";
import { MINUTE_MS } from "../../domain/time";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDuration, formatNameAndAge } from "../../util/formatting";
import AppText from "../kit/AppText";
import Icon from "../kit/Icon";
import Photo from "../kit/Photo";
import Touchable from "../kit/Touchable";

interface PhotoOwnerRowProps {
  photo: QueuedPhoto;
  onZoom: (url: string) => void;
}

/** Whose photo this is, how long it has waited, and their other photos in the same mode. */
export default function PhotoOwnerRow({ photo, onZoom }: PhotoOwnerRowProps) {
  const nowMs = useCurrentTime(MINUTE_MS);
  return (
    <View style={styles.row}>
      <View style={styles.owner}>
        <AppText role="heading" variant="bodyBold">
          {formatNameAndAge({ displayName: photo.displayName || "New member", age: photo.age })}
        </AppText>
        <AppText variant="help" color="muted">
          Waiting {formatDuration(nowMs - photo.createdAtMs)}
        </AppText>
      </View>
      <View style={styles.thumbnails}>
        {photo.otherPhotos.map(({ id, avatarUrl, fullUrl, status }, index) => {
          const { label, icon, color } = PHOTO_STATUS_TAGS[status];
          return (
            <Touchable
              key={id}
              aria-label={`Other photo ${index + 1}, ${label}`}
              onPress={() => onZoom(fullUrl)}
            >
              <Photo url={avatarUrl} style={styles.thumbnail} />
              <View style={styles.status}>
                <Icon name={icon} size={16} color={color} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  owner: { flexGrow: 1, flexShrink: 1 },
  thumbnails: { flexDirection: "row", gap: spacing.sm },
  thumbnail: {
    width: sizes.touchTarget,
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: spacing.sm,
  },
  status: {
    position: "absolute",
    right: 2,
    bottom: 2,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
});
