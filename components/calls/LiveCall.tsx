import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import type { CallPartner } from "../../hooks/calls/useCallPartner";
import type { LiveCallState } from "../../util/calls/callState";
import { startRingtone } from "../../util/calls/ringtone";
import AppText from "../kit/AppText";
import Icon from "../kit/Icon";
import Touchable from "../kit/Touchable";
import CallBackdrop from "./CallBackdrop";
import CallControls from "./CallControls";
import CallStatusText from "./CallStatusText";
import CallVideo from "./CallVideo";
import ConnectedHeader from "./ConnectedHeader";
import RingingHeader from "./RingingHeader";

interface LiveCallProps {
  call: LiveCallState;
  partner: CallPartner;
  onSafetyPress: () => void;
}

export default function LiveCall({ call, partner, onSafetyPress }: LiveCallProps) {
  const insets = useSafeAreaInsets();
  const isIncoming = call.status === "incoming";
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => (isIncoming ? startRingtone() : undefined), [isIncoming]);

  const name = partner.target?.displayName ?? "Your match";
  const details = (
    <>
      <CallStatusText call={call} />
      {partner.target && (
        <Touchable onPress={onSafetyPress} style={styles.safetyButton}>
          <Icon name="shield-half" size={16} color="page" />
          <AppText variant="label" color="page" style={styles.safetyLabel}>
            Block or report
          </AppText>
        </Touchable>
      )}
    </>
  );

  return (
    <CallBackdrop>
      <CallVideo call={call} />
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {"remoteStream" in call ? (
          <ConnectedHeader name={name} selfView={call.selfView}>
            {details}
          </ConnectedHeader>
        ) : (
          <RingingHeader name={name} avatarUrl={partner.avatarUrl}>
            {details}
          </RingingHeader>
        )}
      </ScrollView>
      <View style={{ paddingBottom: insets.bottom + spacing.xxl }}>
        <CallControls call={call} />
      </View>
    </CallBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
  safetyButton: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.callShade,
  },
  safetyLabel: { flexShrink: 1 },
});
