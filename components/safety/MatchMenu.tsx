import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ProfileTarget } from "../../types/navigation";
import Button from "../kit/Button";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import BlockSheet from "./BlockSheet";
import UnmatchSheet from "./UnmatchSheet";

interface MatchMenuProps {
  target: Required<ProfileTarget>;
  /** Called after an unmatch or a block. */
  onMatchEnded: () => void;
  onClose: () => void;
}

/** The Unmatch / Block / Report menu with its confirmations. */
export default function MatchMenu({ target, onMatchEnded, onClose }: MatchMenuProps) {
  const navigation = useNavigation();
  const [step, setStep] = useState<"menu" | "unmatch" | "block">("menu");

  function openReport() {
    onClose();
    navigation.navigate("Report", target);
  }

  if (step === "unmatch") {
    return <UnmatchSheet {...target} onUnmatched={onMatchEnded} onClose={onClose} />;
  }
  if (step === "block") {
    return <BlockSheet target={target} onBlocked={onMatchEnded} onClose={onClose} />;
  }
  return (
    <Sheet title={target.displayName} onClose={onClose}>
      <ListRow icon="heart-dislike-outline" label="Unmatch" onPress={() => setStep("unmatch")} />
      <ListRow icon="ban-outline" label="Block" onPress={() => setStep("block")} />
      <ListRow icon="flag-outline" label="Report" isDestructive onPress={openReport} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
