import { Camera } from "expo-camera";
import { PermissionsAndroid, Platform } from "react-native";
import type { CallPermission } from "../../types/calls";

const ANDROID_12_API_LEVEL = 31;

/** Android 12 requires this for Bluetooth headsets. Without it, the call uses the loudspeaker. */
async function requestHeadsetPermission(): Promise<void> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
}

/** Asks for the camera and the microphone, and returns those that were denied. */
export async function requestCallPermissions(): Promise<CallPermission[]> {
  const denied: CallPermission[] = [];
  if (!(await Camera.requestCameraPermissionsAsync()).granted) denied.push("camera");
  if (!(await Camera.requestMicrophonePermissionsAsync()).granted) denied.push("microphone");
  if (denied.length === 0) await requestHeadsetPermission();
  return denied;
}
