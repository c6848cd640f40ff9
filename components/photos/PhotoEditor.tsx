export default function PhotoEditor() {
  return null;
}
