const QUERY_METHODS = ["RunQuery", "RunAggregationQuery"];

function createUsage() {
  return { docsRead: 0, docsWritten: 0, roundTrips: 0, bytes: 0 };
}

/** Returns the gRPC `call` with a deserializer that adds its responses to `usage`. */
function instrumentCall(call, usage) {
  const { path, responseDeserialize } = call.methodDefinition;
  // A call is counted as depending on every response that arrived before it started.
  const depth = usage.roundTrips + 1;
  // A query is billed one read even if it returns nothing.
  let prepaidReadCount = QUERY_METHODS.includes(path.split("/").at(-1)) ? 1 : 0;
  usage.docsRead += prepaidReadCount;

  function deserializeAndCount(buffer) {
    const response = responseDeserialize(buffer);
    if (response.document || response.found || response.missing) {
      usage.docsRead += 1 - prepaidReadCount;
      prepaidReadCount = 0;
    }
    usage.docsWritten += response.writeResults?.length ?? 0;
    usage.roundTrips = Math.max(usage.roundTrips, depth);
    usage.bytes += buffer.length;
    return response;
  }
  return {
    ...call,
    methodDefinition: { ...call.methodDefinition, responseDeserialize: deserializeAndCount },
  };
}

/**
 * Counts the traffic of `firestore` at the gRPC layer, which no query can bypass. Must be called
 * before its first request. Returns a function that runs one action and returns its usage.
 */
export function attachMeter(firestore) {
  let usage = createUsage();
  firestore.settings({ "grpc.callInvocationTransformer": (call) => instrumentCall(call, usage) });

  return async function measureUsage(action) {
    usage = createUsage();
    const result = await action();
    return { ...usage, result };
  };
}
