import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

export function useScreenExit() {
  const navigation = useNavigation();
  const { key } = useRoute();

  // Unlike `goBack`, this removes the caller's own route even if another has opened above it.
  const closeScreen = useCallback(() => {
    const target = navigation.getState()?.key;
    navigation.dispatch({ ...StackActions.pop(), source: key, target });
  }, [navigation, key]);

  // A late response must not close a call that has started ringing above this screen.
  const returnToTabs = useCallback(() => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    else closeScreen();
  }, [navigation, closeScreen]);

  return { closeScreen, returnToTabs };
}
