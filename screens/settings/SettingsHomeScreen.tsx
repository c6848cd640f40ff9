import Screen from "../../components/kit/Screen";

export default function SettingsHomeScreen() {
  return <Screen title="Daylit" />;
}
