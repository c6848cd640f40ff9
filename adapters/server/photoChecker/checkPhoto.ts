import { readPhoto } from "./readers/readPhoto";
import { type ScoredPhoto, scoreFindings, type Signal } from "./scoring";
import { checkCameraOriginal } from "./signals/cameraOriginal";
import { checkContentCredentials } from "./signals/contentCredentials";
import { checkEditingSoftware } from "./signals/editingSoftware";
import { checkGeneratorMetadata } from "./signals/generatorMetadata";
import { checkPerson } from "./signals/person";
import { checkSourceType } from "./signals/sourceType";

const SIGNALS: Signal[] = [
  checkContentCredentials,
  checkSourceType,
  checkGeneratorMetadata,
  checkEditingSoftware,
  checkCameraOriginal,
  checkPerson,
];

/** Runs every signal on an upload. Throws a `photo_*` `DaylitError` if it cannot be read. */
export async function checkPhoto(bytes: Uint8Array): Promise<ScoredPhoto> {
  const photo = await readPhoto(bytes);
  const findings = await Promise.all(SIGNALS.map(async (signal) => signal(photo)));
  return scoreFindings(findings.flat());
}
