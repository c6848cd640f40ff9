import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import type { AnsweredNudge } from "../../domain/contract/nudges";
import { formatNameAndAge } from "../../util/formatting";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";
import IconButton from "../kit/IconButton";
import Tag from "../kit/Tag";
import Touchable from "../kit/Touchable";
import SafetyMenu from "../safety/SafetyMenu";

export default function AnsweredNudgeRow({ card, matchId }: AnsweredNudge) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  const { profileId, displayName } = card;
  const person = (
    <>
      <Avatar url={card.photos[0]?.avatarUrl} />
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {formatNameAndAge(card)}
        </AppText>
        <AppText variant="help" color="muted">
          {matchId === null ? "You passed" : "You nudged each other"}
        </AppText>
      </View>
    </>
  );

  if (matchId !== null) {
    return (
      <Touchable onPress={() => navigation.navigate("Chat", { matchId })} style={styles.row}>
        {person}
        <Tag icon="heart" label="Matched" />
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {person}
      <IconButton
        icon="ellipsis-vertical"
        color="muted"
        label={`Options for ${displayName}`}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <SafetyMenu
          target={{ profileId, displayName }}
          onMatchEnded={closeMenu}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.xs },
  text: { flex: 1 },
});
