import type { ComponentProps, PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import Icon from "../kit/Icon";
import IconCircle from "../kit/IconCircle";
import Photo from "../kit/Photo";
import Tag from "../kit/Tag";
import Touchable from "../kit/Touchable";

interface PhotoTileProps extends PropsWithChildren {
  /** The 1-based position that labels and notices refer to. */
  photoNumber: number;
  url: string | null;
  tag: Pick<ComponentProps<typeof Tag>, "label" | "icon" | "color">;
  isFaded: boolean;
  onPress?: () => void;
  onRemove: () => void;
}

export default function PhotoTile({
  photoNumber,
  url,
  tag,
  isFaded,
  onPress,
  onRemove,
  children,
}: PhotoTileProps) {
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={`Photo ${photoNumber}, ${tag.label}`}
        aria-live="polite"
        disabled={!onPress}
        onPress={onPress}
        style={styles.content}
      >
        {url === null ? (
          <Icon name="image-outline" size={28} color="muted" />
        ) : (
          <Photo url={url} style={[StyleSheet.absoluteFill, isFaded && styles.faded]} />
        )}
        <Tag {...tag} background="page" isCompact style={styles.tag} />
      </Touchable>
      {children}
      <Touchable
        aria-label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.remove}
      >
        <IconCircle icon="close" size={28} color="text" background="page" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: "hidden", borderRadius: radii.field, backgroundColor: colors.field },
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  faded: { opacity: 0.4 },
  tag: { position: "absolute", bottom: spacing.xs, gap: 2, paddingHorizontal: 6 },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
});
