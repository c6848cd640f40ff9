import { Platform, Pressable, Switch } from "react-native";
import { colors } from "../../constants/theme";
import type { IconName } from "./Icon";
import ListRow from "./ListRow";
import { SkeletonBlock } from "./Skeleton";

interface SwitchRowProps {
  label: string;
  icon: IconName;
  /** Undefined while it loads. */
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}

/** react-native-web draws a smaller switch, and has its own prop for the thumb when it is on. */
const PLATFORM_PROPS = Platform.select({
  web: { activeThumbColor: colors.page, style: { height: 24 } },
});

export default function SwitchRow({ label, icon, value, onChange }: SwitchRowProps) {
  if (value === undefined) {
    return (
      <ListRow label={label} icon={icon} accessory={<SkeletonBlock width={48} height={24} />} />
    );
  }
  return (
    // The whole row is the touch target. Assistive technology operates the switch itself.
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        label={label}
        icon={icon}
        accessory={
          <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.muted, true: colors.accent }}
            thumbColor={colors.page}
            {...PLATFORM_PROPS}
          />
        }
      />
    </Pressable>
  );
}
