import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import * as z from "zod";
import { authContract } from "../domain/contract/auth";
import { createCollections } from "../functions/src/collections";
import { setRole } from "../functions/src/moderation/setRole";

const USAGE = "Usage: npm run set-role -- --project ID --email ADDRESS --role moderator|member";

const optionsSchema = authContract.sendSignInCode.input.extend({
  project: z.string().min(1),
  role: z.enum(["moderator", "member"]),
});

function parseOptions() {
  const { values } = parseArgs({
    options: { project: { type: "string" }, email: { type: "string" }, role: { type: "string" } },
  });
  const parsed = optionsSchema.safeParse(values);
  if (!parsed.success) throw new Error(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  return parsed.data;
}

async function runCommand(): Promise<void> {
  const { project, email, role } = parseOptions();
  const app = initializeApp({ projectId: project });
  await setRole(
    { auth: getAuth(app), collections: createCollections(getFirestore(app)) },
    email,
    role,
  );
  console.log(`${email} is now a ${role} in ${project}`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
