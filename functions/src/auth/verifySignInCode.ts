import type { Handler } from "../serverModule";
import { getAddressReference } from "./addresses";
import { ensureAuthUser } from "./ensureAuthUser";
import { consumeCode } from "./signInCodes";
import { issueTicket } from "./signUpTickets";

/** A sanctioned member gets a token too, to read the notice or delete the account. */
export const verifySignInCode: Handler<"verifySignInCode"> = async (
  dependencies,
  _visitor,
  { email, code },
) => {
  await consumeCode(dependencies, email, code);

  const address = (await getAddressReference(dependencies, email).get()).data();
  if (!address) return { status: "signUpRequired", ticket: await issueTicket(dependencies, email) };

  await ensureAuthUser(dependencies, address.userId, email);
  return { status: "signedIn", token: await dependencies.auth.createCustomToken(address.userId) };
};
