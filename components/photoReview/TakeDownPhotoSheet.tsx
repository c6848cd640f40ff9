import RejectPhotoSheet from "./RejectPhotoSheet";

interface TakeDownPhotoSheetProps {
  photoId: string;
  /** Also called if the photo had already been taken down or removed. */
  onTakenDown: () => void;
  onClose: () => void;
}

export default function TakeDownPhotoSheet({
  onTakenDown,
  ...sheetProps
}: TakeDownPhotoSheetProps) {
  return <RejectPhotoSheet action="takeDownPhoto" onResolved={onTakenDown} {...sheetProps} />;
}
