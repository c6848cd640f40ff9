import type { PhotoMetadata } from "../readers/metadata";
import type { Photo } from "../readers/readPhoto";
import type { Finding } from "../scoring";
import { BEAUTY_APPS, findCreditedTool, findToolName, GENERAL_EDITORS } from "./toolNames";

function findTool({ toolNames, comments }: PhotoMetadata, pattern: RegExp): string | undefined {
  return findToolName(toolNames, pattern) ?? findCreditedTool(comments, pattern);
}

/** Names the editors that sign their files. The others fail `checkCameraOriginal`. */
export function checkEditingSoftware({ metadata }: Photo): Finding[] {
  const beautyApp = findTool(metadata, BEAUTY_APPS);
  if (beautyApp) return [{ code: "beauty_app", detail: beautyApp }];
  if (metadata.samsungTrailer.has("PhotoEditor_Re_Edit_Data")) {
    return [{ code: "editor", detail: "Samsung Gallery" }];
  }
  const editor = findTool(metadata, GENERAL_EDITORS);
  return editor ? [{ code: "editor", detail: editor }] : [];
}
