import Screen from "../../components/kit/Screen";

export default function AccountNoticeScreen() {
  return <Screen title="Daylit" />;
}
