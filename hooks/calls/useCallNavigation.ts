import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useCallState } from "../../context/CallContext";

/** Opens the call screen over any other whenever there is a call. The screen closes itself. */
export function useCallNavigation(): void {
  const navigation = useNavigation();
  const { status } = useCallState();

  useEffect(() => {
    if (status === "idle") return;
    Keyboard.dismiss();
    navigation.navigate("VideoCall", undefined, { pop: true });
  }, [navigation, status]);
}
