import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ProfileTarget } from "../../types/navigation";
import Button from "../kit/Button";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import BlockSheet from "./BlockSheet";
import UnmatchSheet from "./UnmatchSheet";

interface MatchMenuProps {
  target: ProfileTarget;
  description?: string;
  /** Called after an unmatch or a block. */
  onMatchEnded: () => void;
  /** Called before the Report screen opens. */
  onReport?: () => void;
  onClose: () => void;
}

/** Block and Report with their confirmations, and Unmatch if `target` has a `matchId`. */
export default function SafetyMenu({
  target,
  description,
  onMatchEnded,
  onClose,
  onReport = onClose,
}: MatchMenuProps) {
  const navigation = useNavigation();
  const [step, setStep] = useState<"menu" | "unmatch" | "block">("menu");
  const { matchId, displayName } = target;

  function openReport() {
    onReport();
    navigation.navigate("Report", target);
  }

  if (step === "unmatch" && matchId) {
    return (
      <UnmatchSheet
        matchId={matchId}
        displayName={displayName}
        onUnmatched={onMatchEnded}
        onClose={onClose}
      />
    );
  }
  if (step === "block") {
    return <BlockSheet target={target} onBlocked={onMatchEnded} onClose={onClose} />;
  }
  return (
    <Sheet title={displayName} description={description} onClose={onClose}>
      {matchId && (
        <ListRow icon="heart-dislike-outline" label="Unmatch" onPress={() => setStep("unmatch")} />
      )}
      <ListRow icon="ban-outline" label="Block" onPress={() => setStep("block")} />
      <ListRow icon="flag-outline" label="Report" isDestructive onPress={openReport} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
