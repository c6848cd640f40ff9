/** Creates a match and returns the steps and readers of its calls. */
export async function createCallPair(backend, members = {}) {
  const [caller, callee] = await Promise.all([
    members.caller ?? backend.createMember({ displayName: "Maya" }),
    members.callee ?? backend.createMember({ displayName: "Theo" }),
  ]);
  const matchId = await backend.createMatch(caller, callee);
  const { collections } = backend;

  async function startCall(member = caller) {
    const { callId } = await backend.callAs(member, "startCall", { matchId });
    return { matchId, callId };
  }

  async function readCollection(collection) {
    return (await collection.get()).docs.map((snapshot) => snapshot.data());
  }

  return {
    caller,
    callee,
    matchId,
    startCall,
    /** Starts and accepts a call, and stores a signal from each side. */
    async connectCall() {
      const reference = await startCall();
      await backend.callAs(callee, "acceptCall", reference);
      const signals = collections.getSignals(matchId, reference.callId);
      await Promise.all(
        [caller, callee].map(({ profileId }) => signals.doc(profileId).set({ payload: "signal" })),
      );
      return reference;
    },
    readCallStates: async () =>
      (await readCollection(collections.getCalls(matchId).orderBy("startedAt"))).map(
        ({ state }) => state,
      ),
    readSignals: ({ callId }) => readCollection(collections.getSignals(matchId, callId)),
    readThread: () => readCollection(collections.getMessages(matchId)),
    readLiveCalls: () =>
      Promise.all(
        [caller, callee].map(async (member) => (await backend.readUser(member)).liveCall),
      ),
  };
}
