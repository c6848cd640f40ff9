import type { HeifLayout } from "../readers/heifLayout";
import type { PhotoMetadata } from "../readers/metadata";
import type { MakerFamily } from "./makerFamily";

/** Each writer has its own box order. libheif, which converters use, has none of these. */
const HEIC_BOX_ORDERS = {
  apple: "dinf pitm iinf iref iprp idat iloc",
  samsung: ["iinf pitm iprp iloc idat iref", "pitm iinf iloc iprp idat iref"],
  android: "iloc iinf pitm iprp idat iref",
};

/** True if the HEIC is laid out the way that the cameras of `family` write it. */
export function matchesHeicProfile(
  family: MakerFamily,
  { boxOrder, isTiled, hasThumbnailItem, hasDepthMap }: HeifLayout,
  { camera }: PhotoMetadata,
): boolean {
  if (!isTiled) return false;
  switch (family) {
    case "apple":
      // Apple's converters and editors drop the thumbnail. So does Portrait mode, which has depth.
      return (
        boxOrder === HEIC_BOX_ORDERS.apple &&
        camera.makerNoteHeader.startsWith("Apple iOS") &&
        (hasThumbnailItem || hasDepthMap)
      );
    case "samsung":
      return HEIC_BOX_ORDERS.samsung.includes(boxOrder) && hasThumbnailItem;
    case "android":
      // Any app can use Android's writer, so the EXIF thumbnail has to vouch for the picture.
      return boxOrder === HEIC_BOX_ORDERS.android && camera.thumbnail !== undefined;
    case "google":
    case "other":
      return false;
  }
}
