import type { MatchWithCard } from "../../context/MatchesContext";
import { useCallableMutation } from "../../hooks/useCallable";
import ConfirmSheet from "../kit/ConfirmSheet";
import MatchMenu from "../safety/MatchMenu";

interface ConversationMenuProps {
  match: MatchWithCard;
  onMatchEnded: () => void;
  onClose: () => void;
}

/** The Unmatch / Block / Report menu, or the removal of a deleted account's thread. */
export default function ConversationMenu({ match, onMatchEnded, onClose }: ConversationMenuProps) {
  const removal = useCallableMutation("unmatch", {
    meta: { isErrorShownInline: true },
    onSuccess: onMatchEnded,
  });

  if (match.card) {
    const { profileId, displayName } = match.card;
    const target = { profileId, displayName, matchId: match.id };
    return <MatchMenu target={target} onMatchEnded={onMatchEnded} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      title="Remove this conversation?"
      description="Its messages are deleted for good."
      confirmLabel="Remove"
      isDestructive
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate({ matchId: match.id })}
      onClose={onClose}
    />
  );
}
