import { Animated, StyleSheet } from "react-native";
import { colors, PHOTO_ASPECT_RATIO, radii, spacing } from "../../constants/theme";
import { useTransitionValue } from "../../hooks/useTransitionValue";
import Photo from "../kit/Photo";

interface TiltedPhotoProps {
  url: string | undefined;
  side: "left" | "right";
}

const ENTRY_MS = 650;
const ENTRY_DISTANCE = 80;
const TILT_DEGREES = 9;
const BORDER_WIDTH = 4;

/** One of the two photos that tilt in at a match. */
export default function TiltedPhoto({ url, side }: TiltedPhotoProps) {
  const progress = useTransitionValue(1, ENTRY_MS, 0);
  const direction = side === "left" ? -1 : 1;
  const inputRange = [0, 1];
  const transform = [
    {
      translateX: progress.interpolate({
        inputRange,
        outputRange: [direction * ENTRY_DISTANCE, -direction * spacing.sm],
      }),
    },
    { translateY: direction * spacing.sm },
    {
      rotate: progress.interpolate({
        inputRange,
        outputRange: ["0deg", `${direction * TILT_DEGREES}deg`],
      }),
    },
  ];

  return (
    <Animated.View style={[styles.frame, { opacity: progress, transform }]}>
      {url !== undefined && <Photo url={url} style={styles.photo} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "47%",
    aspectRatio: PHOTO_ASPECT_RATIO,
    padding: BORDER_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  photo: { flex: 1, borderRadius: radii.card - BORDER_WIDTH },
});
