import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import AppText from "../kit/AppText";

interface BubbleProps {
  body: string;
  variant: "incoming" | "outgoing" | "unsent";
  isGroupStart: boolean;
}

const TEXT_COLORS = { incoming: "text", outgoing: "page", unsent: "accent" } as const;
const JOINED_RADIUS = 6;

export default function Bubble({ body, variant, isGroupStart }: BubbleProps) {
  const topRadius = isGroupStart ? radii.sheet : JOINED_RADIUS;
  const sideStyle =
    variant === "incoming"
      ? [styles.left, { borderTopLeftRadius: topRadius }]
      : [styles.right, { borderTopRightRadius: topRadius }];
  return (
    <View style={[styles.bubble, sideStyle, styles[variant]]}>
      {/* An unsent bubble is a button, whose long press would compete with text selection. */}
      <AppText
        testID="message-body"
        aria-label={variant === "incoming" ? undefined : `You: ${body}`}
        selectable={variant !== "unsent"}
        color={TEXT_COLORS[variant]}
      >
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  left: { alignSelf: "flex-start", borderBottomLeftRadius: JOINED_RADIUS },
  right: { alignSelf: "flex-end", borderBottomRightRadius: JOINED_RADIUS },
  incoming: { backgroundColor: colors.field, borderColor: colors.field },
  outgoing: { backgroundColor: colors.accent, borderColor: colors.accent },
  unsent: { backgroundColor: colors.tint, borderColor: colors.accent },
});
