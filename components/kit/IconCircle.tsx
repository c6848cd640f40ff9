import { StyleSheet, View } from "react-native";
import { colors, radii, type ColorName } from "../../constants/theme";
import Icon, { type IconName } from "./Icon";

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export default function IconCircle({
  icon,
  size = 64,
  color,
  background = "tint",
}: IconCircleProps) {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
