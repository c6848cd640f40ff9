import { expect, it } from "vitest";
import { getPhotoVerdict } from "../../../domain/photos";
import { scoreFindings } from "./scoring";

function scoreCodes(codes) {
  return scoreFindings(codes.map((code) => ({ code })));
}

it.each([
  [["camera_original", "clear_face"], "approved"],
  [["camera_original"], "needs_review"],
  [["clear_face"], "needs_review"],
  [[], "needs_review"],
  [["camera_original", "clear_face", "editor"], "needs_review"],
  [["editor", "credentials_broken", "thumbnail_mismatch", "unclear_face"], "needs_review"],
  [["camera_original", "clear_face", "ai_source_type"], "rejected"],
])("turns %j into %s", (codes, expected) => {
  expect(getPhotoVerdict(scoreCodes(codes).score)).toBe(expected);
});

it("takes the reject reason from the worst finding", () => {
  expect(scoreCodes(["no_person", "ai_metadata"]).rejectReason).toBe("ai_generated");
});

it("lists the worst finding first", () => {
  const { findings } = scoreCodes(["clear_face", "beauty_app", "no_camera_details"]);
  expect(findings.map((finding) => finding.severity)).toEqual(["fail", "review", "pass"]);
});

it("truncates text quoted from the file", () => {
  const { findings } = scoreFindings([{ code: "editor", detail: "x".repeat(60_000) }]);
  expect(findings[0].description).toBe(`Saved by a photo editor: ${"x".repeat(80)}`);
});
