import Screen from "../../components/kit/Screen";

export default function ConversationScreen() {
  return <Screen title="Daylit" />;
}
