export default function NotificationPrompt(props: { onDone: () => void }) {
  return props && null;
}
