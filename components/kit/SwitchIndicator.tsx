import { Switch, View } from "react-native";
import { colors } from "../../constants/theme";

export interface SwitchIndicatorProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Hidden from assistive technology: its `SwitchRow` carries the role and the state. */
export default function SwitchIndicator({ value, onChange }: SwitchIndicatorProps) {
  return (
    <View aria-hidden>
      <Switch
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.muted, true: colors.accent }}
        thumbColor={colors.page}
      />
    </View>
  );
}
