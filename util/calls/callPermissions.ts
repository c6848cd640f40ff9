import { Camera } from "expo-camera";
import type { CallPermission } from "../../types/calls";

/** Asks for the camera and the microphone, and returns those that were denied. */
export async function requestCallPermissions(): Promise<CallPermission[]> {
  const denied: CallPermission[] = [];
  if (!(await Camera.requestCameraPermissionsAsync()).granted) denied.push("camera");
  if (!(await Camera.requestMicrophonePermissionsAsync()).granted) denied.push("microphone");
  return denied;
}
