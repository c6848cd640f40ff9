import Icon, { type IconName } from "./Icon";
import ListRow from "./ListRow";

interface RadioRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioMark({ isSelected }: Pick<RadioRowProps, "isSelected">) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color="muted" />
  );
}

export default function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={<RadioMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
