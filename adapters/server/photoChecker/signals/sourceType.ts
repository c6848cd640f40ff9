import type { Photo } from "../readers/readPhoto";
import { readXmpValues } from "../readers/xmp";
import type { Finding } from "../scoring";

/** Terms of the IPTC digital source type vocabulary, which XMP and C2PA share. */
export const AI_SOURCE_TYPES = [
  "trainedAlgorithmicMedia",
  "compositeWithTrainedAlgorithmicMedia",
  "compositeSynthetic",
  "algorithmicMedia",
];

/** Phones use the last two for multi-frame HDR and noise reduction. */
const CAPTURE_SOURCE_TYPES = ["digitalCapture", "computationalCapture", "algorithmicallyEnhanced"];

function getTerm(sourceType: string): string {
  return sourceType.slice(sourceType.lastIndexOf("/") + 1);
}

function isOneOf(terms: string[], sourceType: string): boolean {
  return terms.some((term) => term.toLowerCase() === getTerm(sourceType).toLowerCase());
}

export function isCaptureSourceType(sourceType: string): boolean {
  return isOneOf(CAPTURE_SOURCE_TYPES, sourceType);
}

export function checkSourceType({ metadata: { xmp } }: Photo): Finding[] {
  const sourceTypes = [
    ...readXmpValues(xmp, "DigitalSourceType"),
    ...readXmpValues(xmp, "DigitalSourceFileType"),
  ];
  const namesAiSystem = readXmpValues(xmp, "AISystemUsed").length > 0;
  if (namesAiSystem || sourceTypes.some((sourceType) => isOneOf(AI_SOURCE_TYPES, sourceType))) {
    return [{ code: "ai_source_type" }];
  }
  const otherType = sourceTypes.find((sourceType) => !isCaptureSourceType(sourceType));
  return otherType ? [{ code: "other_source_type", detail: getTerm(otherType) }] : [];
}
