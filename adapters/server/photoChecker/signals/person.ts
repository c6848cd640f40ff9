import { detectPeople, type PeopleScores } from "../readers/detectPeople";
import type { Photo } from "../readers/readPhoto";
import type { Finding } from "../scoring";

/** Both models must agree, because the face model also responds to pets and patterns. */
const CLEAR_FACE_SCORES: PeopleScores = { face: 0.6, person: 0.3 };
/** Either model's hint is enough for a review, because a rejection turns a member away. */
const POSSIBLE_PERSON_SCORES: PeopleScores = { face: 0.3, person: 0.2 };

function hasClearFace({ face, person }: PeopleScores): boolean {
  return face >= CLEAR_FACE_SCORES.face && person >= CLEAR_FACE_SCORES.person;
}

function hasPossiblePerson({ face, person }: PeopleScores): boolean {
  return face >= POSSIBLE_PERSON_SCORES.face || person >= POSSIBLE_PERSON_SCORES.person;
}

export async function checkPerson({ bitmap }: Photo): Promise<Finding[]> {
  const scores = await detectPeople(bitmap);
  if (hasClearFace(scores)) return [{ code: "clear_face" }];
  if (hasPossiblePerson(scores)) return [{ code: "unclear_face" }];
  return [{ code: "no_person" }];
}
