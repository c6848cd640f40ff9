import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import type { ProfileCard } from "../../domain/cards";
import { formatNameAndAge } from "../../util/formatting";
import AppText from "../kit/AppText";
import Photo from "../kit/Photo";
import { SkeletonBlock } from "../kit/Skeleton";
import Tag from "../kit/Tag";
import Touchable from "../kit/Touchable";

interface CardPreviewProps {
  card: ProfileCard;
  onPress: () => void;
}

export default function CardPreview({ card, onPress }: CardPreviewProps) {
  const [photo] = card.photos;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {photo && <Photo url={photo.cardUrl} style={styles.photo} />}
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="headline" style={styles.name}>
            {formatNameAndAge(card)}
          </AppText>
          <Tag icon="location" label={card.band} />
        </View>
        {card.bio !== "" && <AppText numberOfLines={3}>{card.bio}</AppText>}
      </View>
      {photo && (
        <Tag
          icon="shield-checkmark"
          label="Photo checked"
          background="page"
          style={styles.checked}
        />
      )}
    </Touchable>
  );
}

export function CardPreviewSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <View style={styles.photo} />
      <View style={styles.details}>
        <SkeletonBlock width="45%" height={28} />
        <SkeletonBlock height={16} />
        <SkeletonBlock width="70%" height={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.page, overflow: "hidden" },
  photo: { aspectRatio: 1, backgroundColor: colors.line },
  checked: { position: "absolute", top: spacing.md, left: spacing.md },
  details: { gap: spacing.sm, padding: spacing.lg },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  name: { maxWidth: "100%" },
});
