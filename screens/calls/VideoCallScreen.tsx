import Screen from "../../components/kit/Screen";

export default function VideoCallScreen() {
  return <Screen title="Daylit" />;
}
