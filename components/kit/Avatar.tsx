import IconCircle from "./IconCircle";
import Photo from "./Photo";

interface AvatarProps {
  url: string | undefined;
  size?: number;
}

export default function Avatar({ url, size = 56 }: AvatarProps) {
  if (url === undefined) {
    return <IconCircle icon="person" size={size} color="muted" background="line" />;
  }
  return <Photo url={url} style={{ width: size, height: size, borderRadius: size / 2 }} />;
}
