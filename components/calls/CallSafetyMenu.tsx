import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useCallController } from "../../context/CallContext";
import type { ProfileTarget } from "../../types/navigation";
import Button from "../kit/Button";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import BlockSheet from "../safety/BlockSheet";

interface CallSafetyMenuProps {
  target: ProfileTarget;
  isLive: boolean;
  onClose: () => void;
}

export default function CallSafetyMenu({ target, isLive, onClose }: CallSafetyMenuProps) {
  const navigation = useNavigation();
  const { closeCall } = useCallController();
  const [isBlocking, setIsBlocking] = useState(false);

  // Nobody should stay on camera while they write a report about the person watching.
  function openReport() {
    closeCall();
    navigation.navigate("Report", target);
  }

  function returnToTabs() {
    closeCall();
    navigation.dispatch(StackActions.popToTop());
  }

  if (isBlocking) return <BlockSheet target={target} onBlocked={returnToTabs} onClose={onClose} />;
  return (
    <Sheet
      title={target.displayName}
      description={isLive ? "Either one ends the call. We won't tell them why." : undefined}
      onClose={onClose}
    >
      <ListRow icon="ban-outline" label="Block" onPress={() => setIsBlocking(true)} />
      <ListRow icon="flag-outline" label="Report" isDestructive onPress={openReport} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
