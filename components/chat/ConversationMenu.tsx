import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import type { MatchWithCard } from "../../context/MatchesContext";
import { useActiveProfile } from "../../context/SessionContext";
import { getOtherProfileId } from "../../domain/documents/match";
import { useUnmatch } from "../../hooks/safety/useUnmatch";
import Button from "../kit/Button";
import ConfirmSheet from "../kit/ConfirmSheet";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import SafetyMenu from "../safety/SafetyMenu";

interface ConversationMenuProps {
  match: MatchWithCard;
  onMatchEnded: () => void;
  onClose: () => void;
}

/** Unmatch / Block / Report, or Remove / Report for the thread of a deleted account. */
export default function ConversationMenu({ match, onMatchEnded, onClose }: ConversationMenuProps) {
  const navigation = useNavigation();
  const profileId = getOtherProfileId(match, useActiveProfile().id);
  const [isConfirming, setIsConfirming] = useState(false);
  const displayName = match.card?.displayName ?? DELETED_USER_NAME;
  const target = { profileId, displayName, matchId: match.id };
  const removal = useUnmatch("a deleted user", onMatchEnded);

  function openReport() {
    onClose();
    navigation.navigate("Report", target);
  }

  if (match.card)
    return <SafetyMenu target={target} onMatchEnded={onMatchEnded} onClose={onClose} />;
  if (isConfirming) {
    return (
      <ConfirmSheet
        title="Remove this conversation?"
        description="You won't be able to read it again."
        confirmLabel="Remove"
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate({ matchId: match.id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <ListRow
        icon="trash-outline"
        label="Remove conversation"
        onPress={() => setIsConfirming(true)}
      />
      <ListRow icon="flag-outline" label="Report" isDestructive onPress={openReport} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
