import { Animated, StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useTransitionValue } from "../../hooks/useTransitionValue";
import type { SwitchIndicatorProps } from "./SwitchIndicator";

const THUMB_SIZE = 20;
const TRACK_PADDING = 3;
const SLIDE_MS = 120;

/** The web's `Switch` is a focusable input, which may not be nested in the row's own control. */
export default function SwitchIndicator({ value }: SwitchIndicatorProps) {
  const translateX = useTransitionValue(value ? THUMB_SIZE : 0, SLIDE_MS);
  return (
    <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.muted }]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 2 * (THUMB_SIZE + TRACK_PADDING),
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
});
