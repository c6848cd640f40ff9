import { StyleSheet, View } from "react-native";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import { colors, radii, spacing } from "../../constants/theme";
import type { MatchWithCard } from "../../context/MatchesContext";
import { useMatchPreview } from "../../hooks/chat/useMatchPreview";
import { formatActivityTime } from "../../util/chat/labels";
import { getActivityTimeMs, isNewMatch } from "../../util/chat/matchSections";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";
import IconButton from "../kit/IconButton";
import Tag from "../kit/Tag";
import Touchable from "../kit/Touchable";

interface MatchRowProps {
  match: MatchWithCard;
  nowMs: number;
  onOpen: () => void;
  onOpenMenu: () => void;
}

const MAX_BADGE_COUNT = 99;

export default function MatchRow({ match, nowMs, onOpen, onOpenMenu }: MatchRowProps) {
  const { text, isUnsent, unreadCount } = useMatchPreview(match);
  const name = match.card?.displayName ?? DELETED_USER_NAME;
  const time = formatActivityTime(getActivityTimeMs(match), nowMs);
  const isNew = isNewMatch(match);
  const isUnread = unreadCount > 0;
  const textColor = isUnread ? "text" : "muted";
  const unreadLabel = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `${unreadCount}`;
  const labelParts = [name, isNew && "new match", isUnread && `${unreadLabel} unread`, text, time];

  return (
    <View style={[styles.row, isNew && styles.newRow]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={styles.summary}
      >
        <Avatar url={match.card?.photos[0]?.avatarUrl} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="bodyBold" numberOfLines={1} style={styles.text}>
              {name}
            </AppText>
            <AppText variant="counter" color={textColor} maxFontSizeMultiplier={1.3}>
              {time}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              variant={isUnread ? "label" : "help"}
              color={isUnsent ? "danger" : textColor}
              numberOfLines={1}
              style={styles.text}
            >
              {text}
            </AppText>
            {(isNew || isUnread) && (
              <Tag
                label={isNew ? "New" : unreadLabel}
                color="text"
                background="nudge"
                isCompact
                style={styles.badge}
              />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${name}`}
        color="muted"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  newRow: {
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.nudgeTint,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1, textAlign: "left" },
  badge: { paddingVertical: 3 },
});
