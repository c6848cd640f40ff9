import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/kit/Button";
import EmptyState from "../../components/kit/EmptyState";
import ListRow from "../../components/kit/ListRow";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import ContactRow from "../../components/settings/ContactRow";
import SignOutSheet from "../../components/settings/SignOutSheet";
import { REASON_LABELS } from "../../constants/reportLabels";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/SessionContext";
import { isInGoodStanding } from "../../domain/standing";
import { useCallableMutation } from "../../hooks/useCallable";
import type { ScreenProps } from "../../types/navigation";
import { describeStanding } from "../../util/describeStanding";

export default function AccountNoticeScreen({ navigation }: ScreenProps<"AccountNotice">) {
  const { user } = useAccount();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  const acknowledgement = useCallableMutation("acknowledgeWarning");
  const { reason, ...summary } = describeStanding(user);
  const isWarning = isInGoodStanding(user);

  const footer = isWarning && (
    <Button
      label="I understand"
      isLoading={acknowledgement.isPending}
      onPress={() => acknowledgement.mutate({})}
    />
  );

  return (
    <Screen footer={footer}>
      <EmptyState {...summary}>
        {reason && (
          <Notice
            tone="waiting"
            icon={REASON_LABELS[reason].icon}
            title={reason === "other" ? undefined : `${REASON_LABELS[reason].name}.`}
          >
            {REASON_LABELS[reason].rule}
          </Notice>
        )}
      </EmptyState>
      <View style={styles.rows}>
        <ContactRow label="Appeal or ask a question" />
        <ListRow
          icon="book-outline"
          label="Community rules"
          onPress={() => navigation.navigate("CommunityRules")}
        />
        {!isWarning && (
          <>
            {user.status !== "banned" && (
              <ListRow
                icon="flag-outline"
                label="Report or block a match"
                onPress={() => navigation.navigate("PastMatches")}
              />
            )}
            <ListRow
              icon="log-out-outline"
              label="Sign out"
              onPress={() => setIsSignOutSheetOpen(true)}
            />
            <ListRow
              icon="trash-outline"
              label="Delete account"
              isDestructive
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </>
        )}
      </View>
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
