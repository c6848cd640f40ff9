import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import type { ProfileCard } from "../../domain/cards";
import { formatCount, formatNameAndAge } from "../../util/formatting";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";
import IconButton from "../kit/IconButton";
import Screen from "../kit/Screen";
import Tag from "../kit/Tag";
import PhotoPager from "./PhotoPager";
import SafetyActions from "./SafetyActions";

interface CardDetailProps {
  card: ProfileCard;
  matchId?: string;
  footer: ReactNode;
}

/** The full profile of a candidate or a match. */
export default function CardDetail({ card, matchId, footer }: CardDetailProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { profileId, displayName, photos } = card;

  return (
    <View style={styles.column}>
      <IconButton
        icon="arrow-back"
        label="Back"
        background="page"
        onPress={() => navigation.goBack()}
        style={[styles.back, { top: insets.top + spacing.xxl }]}
      />
      <Screen layout="fullBleed" footer={footer}>
        {photos.length > 0 ? (
          <PhotoPager photos={photos} />
        ) : (
          <View style={styles.noPhoto}>
            <Avatar url={undefined} size={120} />
          </View>
        )}
        <View style={styles.details}>
          <AppText role="heading" variant="display">
            {formatNameAndAge(card)}
          </AppText>
          <View style={styles.tags}>
            <Tag icon="location" label={card.band} />
            {photos.length > 0 && (
              <Tag
                icon="shield-checkmark"
                label={`${formatCount(photos.length, "photo")} checked`}
              />
            )}
          </View>
          {card.bio !== "" && <AppText variant="prose">{card.bio}</AppText>}
          <SafetyActions target={{ profileId, displayName, matchId }} />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  back: {
    position: "absolute",
    left: spacing.lg,
    zIndex: 1,
    boxShadow: "0 1px 6px rgba(29, 37, 38, 0.16)",
  },
  noPhoto: {
    aspectRatio: 1.2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.tint,
  },
  details: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    paddingBottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
