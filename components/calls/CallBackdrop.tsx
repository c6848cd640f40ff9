import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";

export default function CallBackdrop({ children }: PropsWithChildren) {
  return (
    <LinearGradient colors={[colors.accent, colors.text]} style={styles.backdrop}>
      <StatusBar style="light" />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, width: "100%", maxWidth: sizes.column, alignSelf: "center" },
});
