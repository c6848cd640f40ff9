import { useState } from "react";
import CardDetail from "../../components/cards/CardDetail";
import UnavailableProfile from "../../components/cards/UnavailableProfile";
import AnswerButtons from "../../components/discovery/AnswerButtons";
import { useBatch } from "../../hooks/discovery/useBatch";
import { useScreenExit } from "../../hooks/useScreenExit";
import type { ScreenProps } from "../../types/navigation";

export default function ProfileDetailScreen({ route }: ScreenProps<"ProfileDetail">) {
  const { closeScreen } = useScreenExit();
  const { data: batch } = useBatch();
  const currentCard = batch?.cards.find(({ profileId }) => profileId === route.params.profileId);
  // An answered card leaves the batch while this screen is still sliding out.
  const [openedCard] = useState(currentCard);
  const card = currentCard ?? openedCard;

  if (!batch || !card) return <UnavailableProfile />;
  return (
    <CardDetail
      card={card}
      footer={<AnswerButtons card={card} allowance={batch.allowance} onCardRemoved={closeScreen} />}
    />
  );
}
