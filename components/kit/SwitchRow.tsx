import { ActivityIndicator } from "react-native";
import { colors } from "../../constants/theme";
import type { IconName } from "./Icon";
import ListRow from "./ListRow";
import SwitchIndicator from "./SwitchIndicator";

interface SwitchRowProps {
  label: string;
  icon: IconName;
  /** Undefined while it loads. */
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export default function SwitchRow({ label, icon, value, onChange }: SwitchRowProps) {
  if (value === undefined) {
    return (
      <ListRow
        label={label}
        icon={icon}
        accessory={<ActivityIndicator aria-label="Loading" color={colors.muted} />}
      />
    );
  }
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={label}
      icon={icon}
      accessory={<SwitchIndicator value={value} onChange={onChange} />}
      onPress={() => onChange(!value)}
    />
  );
}
