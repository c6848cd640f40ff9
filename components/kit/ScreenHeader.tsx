import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

interface ScreenHeaderProps {
  title: ReactNode;
  actions?: ReactNode;
  isTab: boolean;
}

export default function ScreenHeader({ title, actions, isTab }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.side}>
        {!isTab && !isFirstRoute && (
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      <View style={styles.title}>
        {typeof title === "string" ? (
          <AppText
            role="heading"
            variant={isTab ? "tabTitle" : "title"}
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    backgroundColor: colors.tint,
  },
  side: { flexGrow: 1, flexBasis: 0, minHeight: sizes.touchTarget, flexDirection: "row" },
  title: { maxWidth: "68%" },
  actions: { justifyContent: "flex-end" },
});
