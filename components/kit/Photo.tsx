import { Image, type ImageProps } from "expo-image";
import { colors } from "../../constants/theme";
import { useReducedMotion } from "../../hooks/useReducedMotion";

interface PhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  url: string;
  /** Omit it if the text beside the photo already names the person. */
  label?: string;
}

const FADE_MS = 200;

export default function Photo({ url, label = "", contentFit = "cover", style }: PhotoProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      accessibilityLabel={label}
      accessible={label !== ""}
      // The signature in the query changes, but the bytes at a path never do.
      source={{ uri: url, cacheKey: url.split("?")[0] }}
      // Other members' photos are never written to the phone's disk.
      cachePolicy="memory"
      contentFit={contentFit}
      transition={isMotionReduced ? 0 : FADE_MS}
      style={[{ backgroundColor: colors.field }, style]}
    />
  );
}
