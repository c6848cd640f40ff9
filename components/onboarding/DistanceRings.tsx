import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import IconCircle from "../kit/IconCircle";
import Tag from "../kit/Tag";

/** Illustrates distance bands as rings around the member. */
export default function DistanceRings() {
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.ring, styles.outerRing]}>
        <View style={[styles.ring, styles.innerRing]}>
          <IconCircle icon="person" size={56} color="text" background="nudge" />
          <Tag label="5 km" color="page" background="accent" style={styles.tag} />
        </View>
        <Tag label="25 km" color="page" background="accent" style={styles.tag} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 272, alignItems: "center", justifyContent: "center" },
  ring: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  outerRing: { width: 244, backgroundColor: colors.tint },
  innerRing: { width: 148, backgroundColor: colors.nudgeTint },
  tag: { position: "absolute", top: -12 },
});
