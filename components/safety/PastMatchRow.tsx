import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import type { PastMatch } from "../../domain/contract/reports";
import { formatDate } from "../../util/formatting";
import Button from "../kit/Button";
import ListRow from "../kit/ListRow";
import Sheet from "../kit/Sheet";
import BlockSheet from "./BlockSheet";

/** Offers a block as well as a report, because a paused match would otherwise resume. */
export default function PastMatchRow({ profileId, displayName, matchedAtMs }: PastMatch) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<"menu" | "block" | null>(null);
  const closeSheet = () => setSheet(null);
  const isDeleted = displayName === null;
  const target = { profileId, displayName: displayName ?? DELETED_USER_NAME };

  function openReport() {
    closeSheet();
    navigation.navigate("Report", target);
  }

  return (
    <>
      <ListRow
        icon="person-outline"
        label={target.displayName}
        description={`Matched on ${formatDate(matchedAtMs)}`}
        onPress={isDeleted ? openReport : () => setSheet("menu")}
      />
      {sheet === "block" && (
        <BlockSheet target={target} onBlocked={closeSheet} onClose={closeSheet} />
      )}
      {sheet === "menu" && (
        <Sheet title={target.displayName} onClose={closeSheet}>
          <ListRow icon="flag-outline" label="Report" isDestructive onPress={openReport} />
          <ListRow icon="ban-outline" label="Block" onPress={() => setSheet("block")} />
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
