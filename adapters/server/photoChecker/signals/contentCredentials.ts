import { z } from "zod";
import { type Manifest, type ManifestStore, readManifestStore } from "../readers/manifestStore";
import type { Photo } from "../readers/readPhoto";
import type { Finding } from "../scoring";
import { AI_SOURCE_TYPES, isCaptureSourceType } from "./sourceType";
import { AI_GENERATORS, BEAUTY_APPS, findToolName } from "./toolNames";

const actionSchema = z.object({
  action: z.string(),
  digitalSourceType: z.string().optional(),
  softwareAgent: z
    .union([z.string(), z.object({ name: z.string() }).transform((agent) => agent.name)])
    .optional(),
});
const actionsAssertionSchema = z.object({ actions: z.array(actionSchema) });
type Action = z.infer<typeof actionSchema>;

/** Actions that leave the scene as the camera saw it. */
const NON_EDITORIAL_ACTION =
  /^c2pa\.(created|opened|enhanced|published|repackaged|edited\.metadata)$/;
/** Signers are not checked against a trust list, so a signature never counts toward approval. */
const SIGNER_STATUS = /^(signingCredential|timeStamp)\./;
const AI_SOURCE_TYPE_IN_JSON = new RegExp(`["/](${AI_SOURCE_TYPES.join("|")})"`, "i");

function getActions({ assertions }: Manifest): Action[] {
  return assertions
    .filter(({ label }) => label.startsWith("c2pa.actions"))
    .flatMap(({ data }) => actionsAssertionSchema.safeParse(data).data?.actions ?? []);
}

function getToolNames(manifest: Manifest): string[] {
  return [
    manifest.claim_generator ?? "",
    ...manifest.claim_generator_info.map((generator) => generator.name),
    ...getActions(manifest).map((action) => action.softwareAgent ?? ""),
  ];
}

/** Generators put the source type in actions, in ingredients or in assertions of their own. */
function hasAiSourceType({ assertions, ingredients }: Manifest): boolean {
  return AI_SOURCE_TYPE_IN_JSON.test(JSON.stringify([assertions, ingredients]));
}

function isEdit({ action, digitalSourceType }: Action): boolean {
  if (digitalSourceType && !isCaptureSourceType(digitalSourceType)) return true;
  return !NON_EDITORIAL_ACTION.test(action);
}

function checkManifestStore(store: ManifestStore): Finding[] {
  const manifests = Object.values(store.manifests);
  const toolNames = manifests.flatMap(getToolNames);
  const generator = findToolName(toolNames, AI_GENERATORS);
  // Nobody gains from a false claim of AI, so it counts even if its signature is invalid.
  if (generator || manifests.some(hasAiSourceType)) {
    return [{ code: "ai_credentials", detail: generator }];
  }

  const findings: Finding[] = [];
  const beautyApp = findToolName(toolNames, BEAUTY_APPS);
  if (beautyApp) findings.push({ code: "beauty_app", detail: beautyApp });
  if (store.validation_status.some(({ code }) => !SIGNER_STATUS.test(code))) {
    findings.push({ code: "credentials_broken" });
  }
  const edit = manifests.flatMap(getActions).find(isEdit);
  if (edit) findings.push({ code: "credentials_edited", detail: edit.action.replace("c2pa.", "") });
  return findings;
}

export async function checkContentCredentials({ file, format }: Photo): Promise<Finding[]> {
  const store = await readManifestStore(file, format);
  if (store === "absent") return [];
  if (store !== "unreadable") return checkManifestStore(store);
  // A manifest holds its strings uncompressed, so a damaged one can still declare AI.
  return AI_SOURCE_TYPES.some((term) => file.includes(`digitalsourcetype/${term}`))
    ? [{ code: "ai_credentials" }]
    : [{ code: "metadata_unreadable", detail: "Content Credentials" }];
}
