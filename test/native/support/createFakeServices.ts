import { MediaStream } from "react-native-webrtc";
import VideoView from "../../../adapters/device/webRtc/VideoView";
import { DaylitError } from "../../../domain/errors";
import { CALLABLE_RESULTS } from "./callableResults";
import { ACCOUNTS, INCOMING_CALL, MATCH, MESSAGE, OUTGOING_CALL } from "./documents";

function createFakeBackend(account, callableResults) {
  const watchedValues = {
    userId: account?.user.id,
    account,
    matches: [MATCH],
    thread: { messages: [MESSAGE], hasOlder: false },
    [`matches/${MATCH.id}/calls/${INCOMING_CALL.id}`]: INCOMING_CALL,
    [`matches/${MATCH.id}/calls/${OUTGOING_CALL.id}`]: OUTGOING_CALL,
  };
  const observers = {};

  return {
    /** The latest observer of each key, through which a test emits a value or an error. */
    observers,
    watchValue: (key) => (observer) => {
      observers[key] = observer;
      observer.onValue(watchedValues[key] ?? null);
      return () => {};
    },
    callFunction: jest.fn(async (name) => {
      if (!(name in callableResults)) console.error(`CALLABLE_RESULTS has no entry for "${name}"`);
      return callableResults[name];
    }),
    sendMessage: () => Promise.reject(new DaylitError("unreachable")),
  };
}

/** Connects at once. The streams and the video view are those of react-native-webrtc. */
function createFakeCallTransport() {
  const localStream = new MediaStream();
  const remoteStream = new MediaStream();

  function connectPeer({ onEvent }) {
    onEvent({ type: "connected", remoteStream });
    return { receiveSignal: () => {} };
  }

  const openMedia = async () => ({ localStream, connectPeer, releaseMedia: () => {} });
  return { openMedia, VideoView, localStream, remoteStream };
}

export function createFakeServices({
  account = ACCOUNTS.member,
  callableResults = {},
  pushPermission = "denied",
} = {}) {
  return {
    backend: createFakeBackend(account, { ...CALLABLE_RESULTS, ...callableResults }),
    pushService: { getPermission: async () => pushPermission, onReceive: () => () => {} },
    callTransport: createFakeCallTransport(),
    supportEmail: "support@example.com",
  };
}
