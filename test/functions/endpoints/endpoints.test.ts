import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { contract } from "../../../domain/contract";
import { createBackend } from "../../support/backend";
import { createCallPair } from "../../support/calls";
import { insertMessage } from "../../support/messages";
import { fileReport } from "../../support/moderation";
import { registerPasskey } from "../../support/passkeys";
import { createJpeg } from "../../support/photos";
import { readStoredData } from "../../support/storedData";
import { CALLERS, getExpectedOutcome } from "./callers";
import { ACCEPTED, buildEndpointTable, NO_EFFECT } from "./endpointTable";
import { startFunctionsServer } from "./functionsServer";

vi.mock("firebase-functions/logger");
// The Functions SDK logs each request through the `console.debug` that it finds when it loads.
vi.hoisted(() => vi.spyOn(console, "debug").mockImplementation(() => {}));

let backend;
let server;
let resources;

/** Creates a member who owns one of everything that an endpoint can refer to. */
async function createOwnedResources() {
  const { caller: partner, callee: owner, startCall } = await createCallPair(backend);
  const { matchId, callId } = await startCall();
  const { clientId } = await insertMessage(backend, matchId, partner);
  const [{ id: photoId }] = (await backend.readProfile(owner)).photos;
  await registerPasskey(backend, owner);
  const [{ id: passkeyId }] = await backend.callAs(owner, "listPasskeys");
  const pushToken = "owner-push-token";
  await backend.callAs(owner, "registerPushToken", { token: pushToken, platform: "ios" });
  const reportId = await fileReport(backend, partner, owner);
  return { owner, matchId, callId, clientId, photoId, passkeyId, pushToken, reportId };
}

async function getOutcome(caller, name, input) {
  const { result, errorCode } = await server.callEndpoint(caller, name, input);
  return { outcome: errorCode ?? ACCEPTED, resultJson: JSON.stringify(result ?? null) };
}

/** Returns invalid variants of `input`: no object, a wrong type in each field, a path in each id. */
function listMalformedInputs(input) {
  const fields = Object.keys(input);
  const idFields = fields.filter((field) => field.endsWith("Id") && field !== "credentialId");
  return [
    "text",
    [],
    ...fields.map((field) => ({ ...input, [field]: [[]] })),
    ...idFields.map((field) => ({ ...input, [field]: `${input[field]}/messages/1` })),
  ];
}

beforeAll(async () => {
  backend = createBackend();
  server = await startFunctionsServer(backend, await createJpeg());
  resources = await createOwnedResources();
});

afterAll(async () => {
  await server.close();
  await backend.close();
});

describe("the table", () => {
  test("has one row for each callable and HTTP function", () => {
    const rowNames = buildEndpointTable(resources).map(({ name }) => name);
    expect(rowNames.toSorted()).toEqual(server.endpointNames.toSorted());
  });

  test("has a valid input for each callable", () => {
    const callableRows = buildEndpointTable(resources).filter(({ name }) => name in contract);
    for (const { name, input } of callableRows) {
      expect.soft(contract[name].input.safeParse(input).error, name).toBeUndefined();
    }
  });
});

test("malformed input is refused and changes nothing", async () => {
  const moderator = await backend.createMember({ role: "moderator" });
  const storedData = await readStoredData(backend);

  for (const { name, input } of buildEndpointTable(resources)) {
    for (const malformedInput of listMalformedInputs(input)) {
      const { outcome } = await getOutcome(moderator, name, malformedInput);
      expect.soft(outcome, `${name} ${JSON.stringify(malformedInput)}`).toBe("invalid_input");
    }
  }
  expect(await readStoredData(backend)).toEqual(storedData);
});

describe.for(CALLERS)("$description", (callerKind) => {
  const listRows = () =>
    buildEndpointTable(resources).map((row) => ({
      ...row,
      expected: getExpectedOutcome(callerKind, row),
    }));

  test("changes and learns nothing through a refused or ignored call", async () => {
    const caller = await callerKind.createCaller(backend);
    const { owner, ...resourceIds } = resources;
    const ownerIdPattern = new RegExp(
      [owner.userId, owner.profileId, ...Object.values(resourceIds)].join("|"),
    );
    const storedData = await readStoredData(backend);

    for (const { name, input, expected } of listRows().filter((row) => row.expected !== ACCEPTED)) {
      const { outcome, resultJson } = await getOutcome(caller, name, input);
      expect.soft(outcome, name).toBe(expected === NO_EFFECT ? ACCEPTED : expected);
      expect.soft(resultJson, name).not.toMatch(ownerIdPattern);
    }
    expect(await readStoredData(backend)).toEqual(storedData);
  });

  test("can make every other call", async () => {
    const caller = await callerKind.createCaller(backend);
    for (const { name, input } of listRows().filter((row) => row.expected === ACCEPTED)) {
      const { outcome } = await getOutcome(caller, name, input);
      expect.soft(outcome, name).toBe(ACCEPTED);
    }
  });
});
