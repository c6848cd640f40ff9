import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useScreenExit } from "../../hooks/useScreenExit";
import type { ProfileTarget } from "../../types/navigation";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";
import Notice from "../kit/Notice";
import Screen from "../kit/Screen";
import BlockSheet from "./BlockSheet";

interface ReportSentProps {
  target: ProfileTarget;
  /** False if the reported account has been deleted. */
  canBlock: boolean;
}

export default function ReportSent({ target, canBlock }: ReportSentProps) {
  const navigation = useNavigation();
  const { returnToTabs } = useScreenExit();
  const [isBlocking, setIsBlocking] = useState(false);

  const footer = (
    <>
      {canBlock && (
        <Button label="Block them too" icon="ban-outline" onPress={() => setIsBlocking(true)} />
      )}
      <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen title="Report sent" footer={footer}>
      <EmptyState
        icon="shield-checkmark-outline"
        title="Thank you"
        description="A person on our team will review your report. We never say who sent it."
      />
      <Notice icon="call-outline">
        {"If you're in danger, call your local emergency number."}
      </Notice>
      {isBlocking && (
        <BlockSheet
          target={target}
          // The screens below this one show the person who is now blocked.
          onBlocked={returnToTabs}
          onClose={() => setIsBlocking(false)}
        />
      )}
    </Screen>
  );
}
