import { randomBytes } from "node:crypto";
import type { Timestamp, Transaction } from "firebase-admin/firestore";
import { MINUTE_MS } from "../../../domain/time";
import { getCollection } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import type { ApplyWrites } from "../transactions";
import { requireUnexpired } from "./requireUnexpired";

export const TICKET_TTL_MS = 30 * MINUTE_MS;
const SECRET_BYTE_COUNT = 32;
const SEPARATOR = ":";

/**
 * `signUpTickets/{ticketHash}`. A ticket is `<secret>:<email>`, so its hash authenticates the
 * address, and the server stores no address of someone who never becomes a member.
 */
interface TicketDocument {
  expiresAt: Timestamp;
}

function getTicketReference({ firestore, settings }: Dependencies, ticket: string) {
  const ticketHash = computeKeyedHash(settings, "signUpTicket", ticket);
  return getCollection<TicketDocument>(firestore, "signUpTickets").doc(ticketHash);
}

export async function issueTicket(dependencies: Dependencies, email: string): Promise<string> {
  const ticket = randomBytes(SECRET_BYTE_COUNT).toString("hex") + SEPARATOR + email;
  const expiresAt = getTimestamp(dependencies.clock, TICKET_TTL_MS);
  await getTicketReference(dependencies, ticket).create({ expiresAt });
  return ticket;
}

/** Returns the address that `ticket` was issued for, and the write that invalidates it. */
export async function prepareTicketUse(
  dependencies: Dependencies,
  transaction: Transaction,
  ticket: string,
): Promise<{ email: string; consumeTicket: ApplyWrites }> {
  const reference = getTicketReference(dependencies, ticket);
  requireUnexpired(dependencies.clock, await transaction.get(reference), "ticket_expired");
  return {
    email: ticket.slice(ticket.indexOf(SEPARATOR) + 1),
    consumeTicket: () => transaction.delete(reference),
  };
}
