import type { CallPermission } from "../../types/calls";

const PERMISSIONS: CallPermission[] = ["camera", "microphone"];

async function findDeniedPermissions(): Promise<CallPermission[]> {
  const statuses = await Promise.all(
    PERMISSIONS.map((name) => navigator.permissions.query({ name })),
  );
  return PERMISSIONS.filter((_, index) => statuses[index]?.state !== "granted");
}

// expo-camera's web request for the microphone never stops the stream that it opens.
export async function requestCallPermissions(): Promise<CallPermission[]> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true });
    for (const track of stream.getTracks()) track.stop();
    return [];
  } catch (error) {
    if (error instanceof Error && error.name === "NotFoundError") throw error;
    return findDeniedPermissions();
  }
}
