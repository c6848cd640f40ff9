import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import type { ProfileCard } from "../../domain/cards";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";
import Touchable from "../kit/Touchable";

interface ConversationTitleProps {
  matchId: string;
  card: ProfileCard;
}

/** The header's two buttons and its padding. The title is centred, so both sides reserve this. */
const ACTIONS_WIDTH = 2 * sizes.touchTarget + spacing.sm;

export default function ConversationTitle({ matchId, card }: ConversationTitleProps) {
  const navigation = useNavigation();
  const maxWidth = Math.min(useWindowDimensions().width, sizes.column) - 2 * ACTIONS_WIDTH;
  return (
    <Touchable
      aria-label={`${card.displayName}, view profile`}
      onPress={() => navigation.navigate("MatchProfile", { matchId })}
      style={[styles.title, { maxWidth }]}
    >
      <Avatar url={card.photos[0]?.avatarUrl} size={32} />
      <AppText
        variant="title"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {card.displayName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
