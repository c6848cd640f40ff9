import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import SliderThumb, { type ThumbValue } from "./SliderThumb";

interface SliderProps {
  min: number;
  max: number;
  /** Makes the slider a range. */
  lower?: ThumbValue;
  upper: ThumbValue;
}

export default function Slider({ min, max, lower, upper }: SliderProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const pointsPerUnit = trackWidth / (max - min);
  const lowerValue = lower?.value ?? min;
  const lowerOffset = (lowerValue - min) * pointsPerUnit;
  const upperOffset = (upper.value - min) * pointsPerUnit;

  return (
    <View style={styles.slider}>
      <View
        style={styles.track}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      >
        <View style={[styles.fill, { left: lowerOffset, width: upperOffset - lowerOffset }]} />
      </View>
      {lower && (
        <SliderThumb
          {...lower}
          pointsPerUnit={pointsPerUnit}
          min={min}
          max={upper.value}
          offset={lowerOffset}
          // Where the thumbs overlap, the one with more room to move is on top.
          isOnTop={lowerValue > (min + max) / 2}
        />
      )}
      <SliderThumb
        {...upper}
        pointsPerUnit={pointsPerUnit}
        min={lowerValue}
        max={max}
        offset={upperOffset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: "center", marginHorizontal: -8 },
  track: {
    height: 6,
    marginHorizontal: sizes.touchTarget / 2,
    borderRadius: radii.full,
    backgroundColor: colors.line,
  },
  fill: { height: "100%", borderRadius: radii.full, backgroundColor: colors.accent },
});
