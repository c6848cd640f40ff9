import { SECOND_MS } from "../../domain/time";
import type { Mailer } from "../../functions/src/interfaces";

const TIMEOUT_MS = 15 * SECOND_MS;

interface SmtpOptions {
  /** An smtp:// or smtps:// URL with the credentials. */
  url: string;
  fromAddress: string;
}

export function createSmtpMailer({ url, fromAddress }: SmtpOptions): Mailer {
  return {
    async send({ to, subject, text }) {
      // Imported here, because most functions send no mail.
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url,
        // Mail carries sign-in codes, so a server that offers no TLS is refused.
        requireTLS: true,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({
        from: { name: "Daylit", address: fromAddress },
        // An address object is never parsed as a list of recipients.
        to: { name: "", address: to },
        subject,
        text,
      });
    },
  };
}
