import Screen from "../../components/kit/Screen";

export default function WelcomeScreen() {
  return <Screen title="Daylit" />;
}
