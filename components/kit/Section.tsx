import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";

interface SectionProps extends PropsWithChildren {
  title: string;
}

export default function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" color="accent">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
