import CardDetail from "../../components/cards/CardDetail";
import UnavailableProfile from "../../components/cards/UnavailableProfile";
import Button from "../../components/kit/Button";
import { useMatch } from "../../context/MatchesContext";
import type { ScreenProps } from "../../types/navigation";

export default function MatchProfileScreen({ navigation, route }: ScreenProps<"MatchProfile">) {
  const { matchId } = route.params;
  const card = useMatch(matchId).data?.card;

  if (!card) return <UnavailableProfile />;
  return (
    <CardDetail
      card={card}
      matchId={matchId}
      footer={
        <Button
          label="Send a message"
          icon="chatbubble"
          onPress={() => navigation.popTo("Chat", { matchId })}
        />
      }
    />
  );
}
