import { StyleSheet, View } from "react-native";
import Screen from "../components/kit/Screen";
import SunMark from "../components/kit/SunMark";

/** Continues the native splash screen while the session is restored. */
export default function LaunchScreen() {
  return (
    <Screen background="sunrise" layout="fixed">
      <View accessible role="progressbar" aria-label="Opening Daylit" style={styles.content}>
        <SunMark width={148} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
});
