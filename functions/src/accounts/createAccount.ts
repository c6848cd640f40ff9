import { randomUUID } from "node:crypto";
import { calculateAge } from "../../../domain/ages";
import { getLocalDate } from "../../../domain/calendar";
import { DaylitError } from "../../../domain/errors";
import { MIN_AGE } from "../../../domain/limits";
import { getAddressReference } from "../auth/addresses";
import { ensureAuthUser } from "../auth/ensureAuthUser";
import { prepareTicketUse } from "../auth/signUpTickets";
import { prepareRejoin } from "../moderation/addressHashes";
import type { Handler } from "../serverModule";
import { buildUser } from "./buildUser";

export const createAccount: Handler<"createAccount"> = async (
  dependencies,
  _visitor,
  { ticket, birthDate, timeZone },
) => {
  const { auth, firestore, collections, clock } = dependencies;
  const age = calculateAge(birthDate, getLocalDate(clock.now(), timeZone));
  if (age < MIN_AGE) throw new DaylitError("underage");

  const account = await firestore.runTransaction(async (transaction) => {
    const { email, consumeTicket } = await prepareTicketUse(dependencies, transaction, ticket);
    const addressReference = getAddressReference(dependencies, email);
    const address = (await transaction.get(addressReference)).data();
    // Another ticket of this address has already created the account.
    if (address) throw new DaylitError("ticket_expired");

    const user = buildUser({ id: randomUUID(), birthDate, timeZone }, clock.now());
    const rejoin = await prepareRejoin(dependencies, transaction, user.id, addressReference.id);
    consumeTicket();
    rejoin.applyWrites();
    transaction.create(addressReference, { userId: user.id });
    transaction.create(collections.users.doc(user.id), { ...user, ...rejoin.standing });
    return { userId: user.id, email };
  });

  await ensureAuthUser(dependencies, account.userId, account.email);
  return { token: await auth.createCustomToken(account.userId) };
};
