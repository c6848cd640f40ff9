import { API_KEY, AUTH_URL } from "../../../dev/addresses";
import { SECOND_MS } from "../../../domain/time";

const SIGN_IN_URL = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`;

/** Signs `member` in at the Auth emulator. Returns `idToken`, `refreshToken` and `expiresIn`. */
export async function createSession(auth, member) {
  const token = await auth.createCustomToken(member.userId);
  const response = await fetch(SIGN_IN_URL, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ token, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`Sign-in of ${member.userId} failed: ${await response.text()}`);
  return response.json();
}

/** Returns the localStorage entry that Firebase Auth leaves after `member` has signed in. */
export async function createAuthStorageEntry(auth, member) {
  const { idToken, refreshToken, expiresIn } = await createSession(auth, member);
  const user = {
    uid: member.userId,
    email: member.email,
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: {
      accessToken: idToken,
      refreshToken,
      expirationTime: Date.now() + Number(expiresIn) * SECOND_MS,
    },
  };
  return { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(user) };
}
