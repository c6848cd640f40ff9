import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import type { PastMatch } from "../../domain/contract/reports";
import { formatDate } from "../../util/formatting";
import ListRow from "../kit/ListRow";
import SafetyMenu from "./SafetyMenu";

/** Offers a block as well as a report, because a paused match would otherwise resume. */
export default function PastMatchRow({ profileId, displayName, matchedAtMs }: PastMatch) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  const isDeleted = displayName === null;
  const target = { profileId, displayName: displayName ?? DELETED_USER_NAME };

  return (
    <>
      <ListRow
        icon="person-outline"
        label={target.displayName}
        description={`Matched on ${formatDate(matchedAtMs)}`}
        onPress={() => (isDeleted ? navigation.navigate("Report", target) : setIsMenuOpen(true))}
      />
      {isMenuOpen && <SafetyMenu target={target} onMatchEnded={closeMenu} onClose={closeMenu} />}
    </>
  );
}
