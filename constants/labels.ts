import type { Gender } from "../domain/genders";
import type { Mode } from "../domain/modes";

export const MODE_LABELS = {
  relationship: {
    name: "Relationship",
    icon: "heart",
    description: "Meet someone to build something with.",
  },
  hookups: { name: "Hookups", icon: "flame", description: "Meet someone for something casual." },
} as const satisfies Record<Mode, object>;

export const GENDER_LABELS: Record<Gender, { singular: string; plural: string }> = {
  woman: { singular: "Woman", plural: "Women" },
  man: { singular: "Man", plural: "Men" },
  nonbinary: { singular: "Non-binary", plural: "Non-binary" },
  genderfluid: { singular: "Genderfluid", plural: "Genderfluid" },
  agender: { singular: "Agender", plural: "Agender" },
  other: { singular: "Another gender", plural: "Other genders" },
};
