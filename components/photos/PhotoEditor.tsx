import { useState } from "react";
import { PHOTO_STATUS_TAGS } from "../../constants/photoTexts";
import { usePhotoEditor } from "../../hooks/photos/usePhotoEditor";
import AppText from "../kit/AppText";
import Button from "../kit/Button";
import Section from "../kit/Section";
import AddPhotoSheet from "./AddPhotoSheet";
import MovePhotoSheet from "./MovePhotoSheet";
import PhotoGrid from "./PhotoGrid";
import PhotoNotices from "./PhotoNotices";
import PhotoTile from "./PhotoTile";
import RemovePhotoSheet from "./RemovePhotoSheet";
import UploadTile from "./UploadTile";

type OpenSheet = { type: "add" } | { type: "move" | "remove"; photoId: string };

/** The "Photos" section of Profile Setup and Edit. Each change is saved at once. */
export default function PhotoEditor() {
  const editor = usePhotoEditor();
  const { photos, freeSlotCount } = editor;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const canReorder = photos.length > 1;

  const photoTiles = photos.map(({ id: photoId, url, status }, index) => (
    <PhotoTile
      key={photoId}
      photoNumber={index + 1}
      url={url}
      tag={PHOTO_STATUS_TAGS[status]}
      isFaded={status === "rejected"}
      onPress={canReorder ? () => setSheet({ type: "move", photoId }) : undefined}
      onRemove={() => setSheet({ type: "remove", photoId })}
    />
  ));
  const uploadTiles = editor.unfinishedUploads.map((upload, index) => (
    <UploadTile
      key={upload.uploadId}
      photoNumber={photos.length + index + 1}
      upload={upload}
      onRetry={editor.retryFailedUploads}
      onRemove={() => editor.cancelUpload(upload.uploadId)}
    />
  ));

  return (
    <Section title="Photos">
      <AppText variant="help" color="muted">
        Straight from your camera, with no filters. Nobody else sees one until it passes the check.
      </AppText>
      <PhotoGrid
        tiles={[...photoTiles, ...uploadTiles]}
        freeSlotCount={freeSlotCount}
        onAdd={() => setSheet({ type: "add" })}
      />
      {canReorder && (
        <AppText variant="counter" color="muted">
          Tap a photo to change the order.
        </AppText>
      )}
      <PhotoNotices photos={photos} uploads={editor.uploads} />
      {editor.hasUrlError && (
        <Button label="Reload photos" icon="refresh" variant="text" onPress={editor.refetchUrls} />
      )}

      {sheet?.type === "add" && <AddPhotoSheet maxCount={freeSlotCount} onClose={closeSheet} />}
      {sheet?.type === "move" && (
        <MovePhotoSheet photos={photos} photoId={sheet.photoId} onClose={closeSheet} />
      )}
      {sheet?.type === "remove" && (
        <RemovePhotoSheet photos={photos} photoId={sheet.photoId} onClose={closeSheet} />
      )}
    </Section>
  );
}
