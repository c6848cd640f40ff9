import type { PhotoCheckResult, PhotoFinding } from "../../../domain/photoFindings";
import { getPhotoVerdict, type PhotoVerdict, type RejectReason } from "../../../domain/photos";
import type { Photo } from "./readers/readPhoto";

type Rule = [score: number, description: string, rejectReason?: RejectReason];

/** A photo scores as its worst finding, so no amount of good evidence outweighs a doubt. */
const RULES = {
  ai_credentials: [0.99, "Content Credentials say that AI made or changed it", "ai_generated"],
  ai_source_type: [0.98, "The file is labelled as made or changed with AI", "ai_generated"],
  ai_metadata: [0.97, "An AI tool left its details in the file", "ai_generated"],
  beauty_app: [0.9, "Saved by a face-retouching app", "retouched"],
  no_person: [0.8, "No face or person found", "no_person"],

  credentials_broken: [0.65, "Changed after its Content Credentials were signed"],
  thumbnail_mismatch: [0.65, "The camera's thumbnail no longer matches the picture"],
  camera_contradiction: [0.6, "The camera details don't agree with the file"],
  editor: [0.55, "Saved by a photo editor"],
  credentials_edited: [0.55, "Content Credentials record an edit"],
  other_source_type: [0.55, "The file is labelled as something other than a camera photo"],
  metadata_unreadable: [0.5, "Some of the file's details can't be read"],
  no_camera_details: [0.5, "No camera details in the file"],
  camera_unconfirmed: [0.45, "The file is not built the way its camera is known to write it"],
  unclear_face: [0.4, "Shows a person, but no clear face"],

  camera_original: [0.1, "The file is built the way its camera writes it"],
  clear_face: [0, "Shows a clear face"],
} satisfies Record<string, Rule>;

export type FindingCode = keyof typeof RULES;

/** Approval takes all of these. The absence of doubts is not enough. */
const REQUIRED_EVIDENCE: FindingCode[] = ["camera_original", "clear_face"];
const MIN_SCORE_WITHOUT_EVIDENCE = 0.4;
const MAX_DETAIL_LENGTH = 80;

const SEVERITIES: Record<PhotoVerdict, PhotoFinding["severity"]> = {
  approved: "pass",
  needs_review: "review",
  rejected: "fail",
};

export interface Finding {
  code: FindingCode;
  /** Appended to the rule's description. It may quote the file, so it is untrusted text. */
  detail?: string;
}

export type Signal = (photo: Photo) => Finding[] | Promise<Finding[]>;

export interface ScoredPhoto extends PhotoCheckResult {
  /** Sorted by score, highest first. */
  findings: PhotoFinding[];
}

function applyRule({ code, detail }: Finding) {
  const [score, summary, rejectReason]: Rule = RULES[code];
  const description = detail ? `${summary}: ${detail.slice(0, MAX_DETAIL_LENGTH)}` : summary;
  const finding = { code, severity: SEVERITIES[getPhotoVerdict(score)], description };
  return { score, rejectReason, finding };
}

export function scoreFindings(findings: Finding[]): ScoredPhoto {
  const results = findings.map(applyRule).sort((left, right) => right.score - left.score);
  const codes = findings.map((finding) => finding.code);
  const hasEvidence = REQUIRED_EVIDENCE.every((code) => codes.includes(code));
  const [worst] = results;
  return {
    score: Math.max(worst?.score ?? 0, hasEvidence ? 0 : MIN_SCORE_WITHOUT_EVIDENCE),
    findings: results.map((result) => result.finding),
    rejectReason: worst?.rejectReason,
  };
}
