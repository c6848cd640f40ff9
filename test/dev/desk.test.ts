import { createServer } from "node:http";
import { expect, onTestFinished } from "vitest";
import { createDeskApp } from "../../dev/desk/createDeskApp";
import { startServer } from "../../dev/launcher/httpServer";
import { writeCheckerMode } from "../../dev/server/configurableChecker";
import { createStandIns } from "../../dev/server/standIns";
import { prepareStateDirectory } from "../../dev/server/statePaths";
import { test } from "../support/backendTest";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

const MARKUP = "<i>Maya</i>";

async function startDesk(backend) {
  const paths = prepareStateDirectory(createTemporaryDirectory());
  writeCheckerMode(paths.checkerMode, "0.1");
  const server = await startServer(createServer(createDeskApp(backend.dependencies, paths)));
  onTestFinished(server.stop);
  return { url: server.url, ...createStandIns(paths) };
}

function postAction(desk, action, value, headers = {}) {
  return fetch(`${desk.url}/actions/${action}`, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify({ value }),
  });
}

test("shows the code of a sent mail", async ({ backend }) => {
  const desk = await startDesk(backend);
  await desk.mailer.send({ to: "a@daylit.test", subject: "Code", text: "Your code is 042917." });
  expect(await (await fetch(desk.url)).text()).toContain(">042917<");
});

test("escapes members' text", async ({ backend }) => {
  const desk = await startDesk(backend);
  await backend.createMember({ displayName: MARKUP });
  await backend.createMember({ displayName: MARKUP, email: "maya@daylit.test" });
  await desk.mailer.send({ to: MARKUP, subject: MARKUP, text: MARKUP });

  const html = await (await fetch(desk.url)).text();

  expect(html).toContain("&lt;i&gt;Maya&lt;/i&gt;");
  expect(html).not.toContain(MARKUP);
});

test("sets the score of the stand-in checker", async ({ backend }) => {
  const desk = await startDesk(backend);
  await postAction(desk, "checker", "0.9");
  expect(await desk.photoChecker.check("photos/1/original")).toEqual({ score: 0.9 });
});

test("makes the stand-in checker unreachable", async ({ backend }) => {
  const desk = await startDesk(backend);
  await postAction(desk, "checker", "unreachable");
  await expect(desk.photoChecker.check("photos/1/original")).rejects.toThrow("unreachable");
});

test("refuses to send Nudges to a hidden profile", async ({ backend }) => {
  const { profileId } = await backend.createMember({ pictures: [] });
  expect((await postAction(await startDesk(backend), "nudge", profileId)).status).toBe(409);
});

test("refuses a request from another origin", async ({ backend }) => {
  const headers = { origin: "https://other.example" };
  expect((await postAction(await startDesk(backend), "checker", "0.9", headers)).status).toBe(403);
});
