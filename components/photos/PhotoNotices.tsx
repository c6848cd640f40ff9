import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { REJECTION_TEXTS } from "../../constants/photoTexts";
import type { PhotoSummary } from "../../domain/photos";
import type { PhotoUpload } from "../../types/photoUpload";
import { formatCount } from "../../util/formatting";
import Notice from "../kit/Notice";

interface PhotoNoticesProps {
  photos: PhotoSummary[];
  uploads: PhotoUpload[];
}

/** "photo 2", "photos 1, 2 and 4" */
function formatPhotoNumbers(numbers: number[]): string {
  const lastNumber = numbers.at(-1);
  if (numbers.length === 1) return `photo ${lastNumber}`;
  return `photos ${numbers.slice(0, -1).join(", ")} and ${lastNumber}`;
}

export default function PhotoNotices({ photos, uploads }: PhotoNoticesProps) {
  const errorCodes = uploads.flatMap(({ state }) => ("errorCode" in state ? state.errorCode : []));
  const reviewNumbers = photos.flatMap(({ status }, index) =>
    status === "needs_review" ? index + 1 : [],
  );

  return (
    <>
      {[...new Set(errorCodes)].map((errorCode) => {
        const count = errorCodes.filter((code) => code === errorCode).length;
        const title = `${formatCount(count, "photo wasn't", "photos weren't")} added.`;
        return (
          <Notice key={errorCode} tone="danger" title={title}>
            {ERROR_MESSAGES[errorCode]}
          </Notice>
        );
      })}
      {photos.map(({ id, rejectReason }, index) => {
        if (rejectReason === null) return null;
        const { problem, advice } = REJECTION_TEXTS[rejectReason];
        return (
          <Notice key={id} tone="danger" title={`Photo ${index + 1} ${problem}`}>
            {advice}
          </Notice>
        );
      })}
      {reviewNumbers.length > 0 && (
        <Notice
          tone="waiting"
          title={`A person is taking a look at ${formatPhotoNumbers(reviewNumbers)}.`}
        >
          {"This is common, and you don't need to wait here."}
        </Notice>
      )}
    </>
  );
}
