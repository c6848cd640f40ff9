import { StyleSheet, View } from "react-native";
import { MODE_LABELS } from "../../constants/labels";
import { spacing } from "../../constants/theme";
import { useActiveProfile } from "../../context/SessionContext";
import AppText from "../kit/AppText";
import Tag from "../kit/Tag";

interface ModeCaptionProps {
  text: string;
}

/** A caption above cards, with the active mode opposite it. */
export default function ModeCaption({ text }: ModeCaptionProps) {
  const { name, icon } = MODE_LABELS[useActiveProfile().mode];
  return (
    <View style={styles.row}>
      <AppText variant="label" color="accent" style={styles.text}>
        {text}
      </AppText>
      <Tag icon={icon} label={name} background="page" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
