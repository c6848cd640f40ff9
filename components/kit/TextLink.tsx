import { StyleSheet } from "react-native";
import { sizes, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface TextLinkProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** A small underlined link with a full-size touch target. */
export default function TextLink({ label, color = "accent", onPress }: TextLinkProps) {
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.link}>
      <AppText variant="help" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { textDecorationLine: "underline" },
});
