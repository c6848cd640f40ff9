import { tensor4d } from "@tensorflow/tfjs-core";
import type { Human } from "@vladmandic/human";
import { type Bitmap, openBitmap } from "../../../../functions/src/images/bitmap";
import { loadHuman } from "./loadHuman";

/** The models' highest confidences from 0 to 1, where 0 means that nothing was detected. */
export interface PeopleScores {
  face: number;
  person: number;
}

/** The person model's input size. */
const INPUT_SIDE_PIXELS = 512;
/** The landmark model has to agree that a detected box holds a face. */
const MIN_LANDMARK_SCORE = 0.8;

let human: Human | undefined;
let previousDetection: Promise<unknown> = Promise.resolve();

async function runModels(pixels: Buffer): Promise<PeopleScores> {
  human ??= await loadHuman();
  const input = tensor4d(pixels, [1, INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS, 3], "float32");
  try {
    const { face, object, error } = await human.detect(input);
    if (error) throw new Error(`Human.detect failed: ${error}`);
    const faces = face.filter(({ faceScore }) => faceScore >= MIN_LANDMARK_SCORE);
    const persons = object.filter(({ label }) => label === "person");
    return {
      face: Math.max(0, ...faces.map(({ boxScore }) => boxScore)),
      person: Math.max(0, ...persons.map(({ score }) => score)),
    };
  } finally {
    input.dispose();
  }
}

export async function detectPeople(bitmap: Bitmap): Promise<PeopleScores> {
  const pixels = await openBitmap(bitmap)
    .resize(INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS, { fit: "contain" })
    .raw()
    .toBuffer();
  // Human keeps a detection's state in module variables, so detections run one at a time.
  const detection = previousDetection.then(() => runModels(pixels));
  previousDetection = Promise.allSettled([detection]);
  return detection;
}
