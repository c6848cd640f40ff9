import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, PHOTO_ASPECT_RATIO, radii, spacing } from "../../constants/theme";
import Icon from "../kit/Icon";
import Touchable from "../kit/Touchable";

interface PhotoGridProps {
  tiles: ReactElement[];
  freeSlotCount: number;
  onAdd: () => void;
}

/** Lays out `tiles` in three columns, followed by the free slots. The first free slot adds a photo. */
export default function PhotoGrid({ tiles, freeSlotCount, onAdd }: PhotoGridProps) {
  const freeSlots = Array.from({ length: freeSlotCount }, (_, index) =>
    index === 0 ? (
      <Touchable
        key="add"
        aria-label="Add a photo"
        onPress={onAdd}
        style={[styles.slot, styles.add]}
      >
        <Icon name="add" size={28} />
      </Touchable>
    ) : (
      <View key={index} style={styles.slot} />
    ),
  );

  return (
    <View style={styles.grid}>
      {[...tiles, ...freeSlots].map((tile) => (
        <View key={tile.key} style={styles.cell}>
          <View style={styles.frame}>{tile}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  frame: { aspectRatio: PHOTO_ASPECT_RATIO },
  slot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.line,
    borderRadius: radii.field,
  },
  add: { borderColor: colors.accent, backgroundColor: colors.tint },
});
