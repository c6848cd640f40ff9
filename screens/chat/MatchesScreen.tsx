import Screen from "../../components/kit/Screen";

export default function MatchesScreen() {
  return <Screen title="Daylit" />;
}
