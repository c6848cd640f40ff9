import { useNavigation } from "@react-navigation/native";
import CardPreview, { CardPreviewSkeleton } from "../../components/cards/CardPreview";
import Button from "../../components/kit/Button";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import HiddenProfileState from "../../components/profile/HiddenProfileState";
import ModeCaption from "../../components/profile/ModeCaption";
import { useActiveProfile } from "../../context/SessionContext";
import { useOwnCard } from "../../hooks/profile/useOwnCard";

export default function OwnProfileScreen() {
  const navigation = useNavigation();
  const { visible } = useActiveProfile();
  const ownCard = useOwnCard();
  const openEditor = () => navigation.navigate("ProfileEdit");

  return (
    <Screen title="Profile" background="tint">
      <ModeCaption text={visible ? "How others see you" : "Hidden for now"} />
      {visible ? (
        <>
          <QueryView query={ownCard} skeleton={<CardPreviewSkeleton />}>
            {(card) => <CardPreview card={card} onPress={openEditor} />}
          </QueryView>
          <Button label="Edit profile" icon="create-outline" onPress={openEditor} />
        </>
      ) : (
        <HiddenProfileState />
      )}
      <Button
        label="Switch mode"
        icon="swap-horizontal"
        variant="text"
        onPress={() => navigation.navigate("SwitchMode")}
      />
    </Screen>
  );
}
