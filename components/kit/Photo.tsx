import { Image, type ImageProps } from "expo-image";
import { colors } from "../../constants/theme";
import { useReducedMotion } from "../../hooks/useReducedMotion";

interface PhotoProps extends Pick<ImageProps, "style" | "contentFit" | "onLoad" | "onError"> {
  url: string;
  /** Omit it if the text beside the photo already names the person. */
  label?: string;
}

const FADE_MS = 200;

export default function Photo({ url, label = "", style, ...imageProps }: PhotoProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      accessibilityLabel={label}
      accessible={label !== ""}
      // The signature in the query changes, but the bytes at a path never do.
      source={{ uri: url, cacheKey: url.split("?")[0] }}
      // Other members' photos are never written to the phone's disk.
      cachePolicy="memory"
      {...imageProps}
      transition={isMotionReduced ? 0 : FADE_MS}
      style={[{ backgroundColor: colors.field }, style]}
    />
  );
}
