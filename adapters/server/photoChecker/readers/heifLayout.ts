import {
  parseMetaBoxes,
  parsePropertyBoxes,
  parseReferenceBoxes,
} from "../../../../functions/src/images/containers/heif";

/** What a HEIC's writer chose. Copying metadata onto a file changes none of it. */
export interface HeifLayout {
  /** The types of the boxes in `meta`, in file order, separated by spaces. */
  boxOrder: string;
  /** Hardware encoders write a grid of small tiles. */
  isTiled: boolean;
  hasThumbnailItem: boolean;
  hasDepthMap: boolean;
}

const DEPTH_MAP_TYPE = "urn:mpeg:hevc:2015:auxid:2";
/** Every writer starts with `hdlr`, and `grpl` appears only with a gain map. */
const IGNORED_BOX_TYPES = ["hdlr", "grpl"];

export function readHeifLayout(file: Buffer): HeifLayout {
  const metaBoxes = parseMetaBoxes(file);
  const referenceTypes = parseReferenceBoxes(metaBoxes).map((box) => box.type);
  return {
    boxOrder: metaBoxes
      .map((box) => box.type)
      .filter((type) => !IGNORED_BOX_TYPES.includes(type))
      .join(" "),
    isTiled: referenceTypes.includes("dimg"),
    hasThumbnailItem: referenceTypes.includes("thmb"),
    hasDepthMap: parsePropertyBoxes(metaBoxes).some(
      ({ type, payload }) => type === "auxC" && payload.includes(DEPTH_MAP_TYPE),
    ),
  };
}
