import { ERROR_MESSAGES } from "../../constants/errorMessages";
import type { CallEnding } from "../../util/calls/callState";
import { formatCallDuration } from "../../util/calls/formatCallDuration";
import type { IconName } from "../kit/Icon";

interface EndingDescription {
  icon: IconName;
  title: string;
  description: string;
}

export function describeEnding(ending: CallEnding): EndingDescription {
  switch (ending.reason) {
    case "completed":
      return {
        icon: "videocam",
        title: "Call ended",
        description:
          ending.durationMs === null
            ? "It ended before you could join."
            : `It lasted ${formatCallDuration(ending.durationMs)}. Your camera and microphone are off.`,
      };
    case "unanswered":
      return {
        icon: "time",
        title: "No answer",
        description: "They can't take a call right now.",
      };
    case "permissionDenied":
      return {
        icon: ending.permissions.includes("camera") ? "videocam-off" : "mic-off",
        title: `Allow your ${ending.permissions.join(" and ")}`,
        description:
          "For a video call, your match needs to see and hear you. Turn on access for Daylit in Settings, then try again.",
      };
    case "mediaUnavailable":
      return {
        icon: "videocam-off",
        title: "Your camera didn't start",
        description: "Another app may be using your camera or microphone. Close it and try again.",
      };
    case "connectionFailed":
      return {
        icon: "cloud-offline",
        title: "The call didn't connect",
        description: "One of you may have a weak connection. Check yours and try again.",
      };
    case "connectionLost":
      return {
        icon: "cloud-offline",
        title: "The call dropped",
        description: "One of you lost the connection. Check yours and try again.",
      };
    case "requestFailed":
      return {
        icon: "alert-circle",
        title: "The call didn't start",
        description: ERROR_MESSAGES[ending.errorCode],
      };
  }
}
