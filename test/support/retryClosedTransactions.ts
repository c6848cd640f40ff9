const MAX_ATTEMPT_COUNT = 3;

/**
 * Reruns a transaction that the emulator closed during lock contention. The SDK does this for the
 * service's "transaction has expired", but does not recognize the emulator's message.
 */
export function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (updateFunction, options) => {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await runTransaction(updateFunction, options);
      } catch (error) {
        const isClosed = error.details === "Transaction is invalid or closed.";
        if (!isClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
