import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { PUSH_TEXTS } from "../../domain/notifications";
import { showToast } from "../../util/toasts";
import { usePushTokenRegistration } from "./usePushToken";

/** Registers this device and reacts to its pushes. Call it once, from the `Tabs` screen. */
export function usePushNotifications(): void {
  const { pushService } = useServices();
  const navigation = useNavigation();
  usePushTokenRegistration();

  useEffect(
    () =>
      pushService.onReceive(({ text, wasOpened }) => {
        const routeName = navigation.getState()?.routes.at(-1)?.name;
        // A call opens its own screen, which nothing may replace.
        if (text === PUSH_TEXTS.calls || routeName === "VideoCall") return;

        if (wasOpened) {
          // A push names no match, so it opens the list.
          navigation.navigate("Tabs", { screen: "Matches" }, { pop: true });
        } else if (text === PUSH_TEXTS.messages && routeName !== "Tabs" && routeName !== "Chat") {
          showToast(text, "info");
        }
      }),
    [pushService, navigation],
  );
}
