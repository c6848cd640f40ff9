export default function PasskeyOffer(props: { onDone: () => void }) {
  return props && null;
}
