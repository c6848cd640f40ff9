import type { Gender } from "../../domain/genders";
import type { Appearance } from "./drawPortrait";

export interface SamplePerson {
  displayName: string;
  age: number;
  gender: Gender;
  bio: string;
  appearance: Appearance;
}
