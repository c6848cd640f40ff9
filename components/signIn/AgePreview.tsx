import { calculateAge } from "../../domain/ages";
import { ageAndTermsSchema } from "../../domain/contract/accounts";
import { MIN_AGE } from "../../domain/limits";
import { toLocalCalendarDate } from "../../util/calendarDates";
import Notice from "../kit/Notice";

interface AgePreviewProps {
  birthDate: string;
}

/** Shows the age that `birthDate` gives, because a mistyped date cannot be corrected later. */
export default function AgePreview({ birthDate }: AgePreviewProps) {
  if (!ageAndTermsSchema.shape.birthDate.safeParse(birthDate).success) return null;
  const age = calculateAge(birthDate, toLocalCalendarDate(new Date()));
  if (age < MIN_AGE) return null;
  return (
    <Notice icon="person-outline" title={`Your profile will say ${age}.`}>
      If that&apos;s not right, fix the date now.
    </Notice>
  );
}
