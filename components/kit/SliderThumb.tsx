import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import { getSliderControlProps } from "./sliderControls";

export interface ThumbValue {
  label: string;
  value: number;
  /** What a screen reader says instead of `value`. */
  valueText?: string;
  onChange: (value: number) => void;
}

interface SliderThumbProps extends ThumbValue {
  min: number;
  max: number;
  pointsPerUnit: number;
  offset: number;
  isOnTop?: boolean;
}

export default function SliderThumb({
  label,
  value,
  valueText = String(value),
  onChange,
  min,
  max,
  pointsPerUnit,
  offset,
  isOnTop = false,
}: SliderThumbProps) {
  const dragStart = useRef({ pageX: 0, value });

  function setValue(rawValue: number) {
    const nextValue = Math.min(max, Math.max(min, Math.round(rawValue)));
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <View
      {...getSliderControlProps((stepCount) => setValue(value + stepCount))}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        dragStart.current = { pageX: nativeEvent.pageX, value };
        // On Android, true keeps the surrounding scroll view from taking the gesture.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => {
        const start = dragStart.current;
        setValue(start.value + (nativeEvent.pageX - start.pageX) / pointsPerUnit);
      }}
      style={[styles.touchTarget, { left: offset, zIndex: isOnTop ? 1 : 0 }]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 8,
    borderRadius: radii.full,
    cursor: "pointer",
    userSelect: "none",
  },
  thumb: {
    flex: 1,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
});
