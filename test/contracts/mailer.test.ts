import { once } from "node:events";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "../../adapters/server/smtpMailer";
import { LOOPBACK_HOST } from "../../dev/addresses";
import { createRecordingMailer, readSentMail } from "../../dev/server/recordingMailer";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

const MAIL = { to: "o'neil+daylit@daylit.test", subject: "Olá ☀", text: "Olá, Inês\n.\n123456\n" };
const PASSWORD = "p@ss:word/1";

async function setUpRecordingMailer() {
  const logPath = join(createTemporaryDirectory(), "mail.jsonl");
  const mailer = createRecordingMailer(logPath, { now: Date.now });
  return { mailer, readDeliveredMail: () => readSentMail(logPath) };
}

async function setUpSmtpMailer({ serverOptions = {}, verifiesCertificate = false } = {}) {
  const delivered = [];
  const server = new SMTPServer({
    disableReverseLookup: true,
    logger: false,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === PASSWORD && username }),
    async onData(stream, { envelope }, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      delivered.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
      callback();
    },
    ...serverOptions,
  });
  // A client that rejects the certificate drops the connection, which the server reports here.
  server.on("error", (error) => expect(error.message).toMatch(/TLS/));
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const authority = `daylit:${encodeURIComponent(PASSWORD)}@${LOOPBACK_HOST}:${listener.address().port}`;
  // The server's built-in certificate is self-signed.
  const query = verifiesCertificate ? "" : "?tls.rejectUnauthorized=false";
  const url = `smtp://${authority}${query}`;
  const mailer = createSmtpMailer({ url, fromAddress: "hello@daylit.test" });
  return { mailer, readDeliveredMail: () => delivered };
}

describe.each([
  ["recording", setUpRecordingMailer],
  ["SMTP", setUpSmtpMailer],
])("%s Mailer", (_name, setUpMailer) => {
  test("delivers the subject and text unchanged to the one recipient", async () => {
    const { mailer, readDeliveredMail } = await setUpMailer();
    await mailer.send(MAIL);
    expect(readDeliveredMail()).toMatchObject([MAIL]);
  });
});

describe("SMTP Mailer", () => {
  test("refuses a server that offers no TLS", async () => {
    const serverOptions = { disabledCommands: ["STARTTLS"], allowInsecureAuth: true };
    const { mailer } = await setUpSmtpMailer({ serverOptions });
    await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: "ETLS" });
  });

  test("refuses an untrusted certificate", async () => {
    const { mailer } = await setUpSmtpMailer({ verifiesCertificate: true });
    await expect(mailer.send(MAIL)).rejects.toThrow(/certificate/);
  });

  test("rejects when the server refuses the recipient", async () => {
    const onRcptTo = (_address, _session, callback) => callback(new Error("No such mailbox"));
    const { mailer } = await setUpSmtpMailer({ serverOptions: { onRcptTo } });
    await expect(mailer.send(MAIL)).rejects.toThrow("No such mailbox");
  });
});
