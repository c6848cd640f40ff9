import { Animated, StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { NUDGES_PER_WEEK } from "../../domain/limits";
import { useTransitionValue } from "../../hooks/useTransitionValue";

interface SunMarkProps {
  width: number;
  /** As the Nudge meter, the number of Nudges left. */
  litRayCount?: number;
}

interface RayProps {
  index: number;
  scale: number;
  isLit: boolean;
}

/** The drawing in its own units. The rays turn about the centre of the sun's base. */
const MARK = { width: 148, height: 78, sunRadius: 37, rayWidth: 12, rayLength: 31, rayOffset: 60 };
const RAY_STEP_DEGREES = 35;
const RAY_FADE_MS = 600;

function Ray({ index, scale, isLit }: RayProps) {
  const opacity = useTransitionValue(isLit ? 1 : 0, RAY_FADE_MS);
  const degrees = (index - (NUDGES_PER_WEEK - 1) / 2) * RAY_STEP_DEGREES;
  const geometry = {
    width: MARK.rayWidth * scale,
    height: MARK.rayLength * scale,
    bottom: (-MARK.rayLength / 2) * scale,
    transform: [{ rotate: `${degrees}deg` }, { translateY: -MARK.rayOffset * scale }],
  };
  return (
    <View style={[styles.ray, geometry]}>
      <Animated.View style={[styles.rayFill, { opacity }]} />
    </View>
  );
}

export default function SunMark({ width, litRayCount = NUDGES_PER_WEEK }: SunMarkProps) {
  const scale = width / MARK.width;
  const radius = MARK.sunRadius * scale;
  return (
    <View aria-hidden style={[styles.mark, { width, height: MARK.height * scale }]}>
      {Array.from({ length: NUDGES_PER_WEEK }, (_, index) => (
        <Ray key={index} index={index} scale={scale} isLit={index < litRayCount} />
      ))}
      <View
        style={{
          width: radius * 2,
          height: radius,
          borderTopLeftRadius: radius,
          borderTopRightRadius: radius,
          backgroundColor: colors.nudge,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "flex-end" },
  ray: { position: "absolute", borderRadius: radii.full, backgroundColor: colors.line },
  rayFill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.nudge },
});
