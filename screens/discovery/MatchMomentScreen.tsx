import { StyleSheet, useWindowDimensions, View } from "react-native";
import UnavailableProfile from "../../components/cards/UnavailableProfile";
import TiltedPhoto from "../../components/discovery/TiltedPhoto";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import Screen from "../../components/kit/Screen";
import SunMark from "../../components/kit/SunMark";
import { spacing } from "../../constants/theme";
import { useMatchMoment } from "../../hooks/discovery/useMatchMoment";
import { useOwnCard } from "../../hooks/profile/useOwnCard";
import type { ScreenProps } from "../../types/navigation";

/** Keeps the photos small enough for the whole screen to fit on a short phone. */
const PHOTOS_WIDTH_PER_WINDOW_HEIGHT = 0.42;

export default function MatchMomentScreen({ navigation, route }: ScreenProps<"MatchMoment">) {
  const { matchId } = route.params;
  const card = useMatchMoment(matchId).data?.card;
  const ownCard = useOwnCard().data;
  const { height } = useWindowDimensions();

  if (!card) return <UnavailableProfile />;
  return (
    <Screen
      background="sunrise"
      footer={
        <>
          <Button
            label="Say hello"
            icon="chatbubble"
            onPress={() => navigation.replace("Chat", { matchId })}
          />
          <Button label="Later" variant="text" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <SunMark width={92} />
          <AppText role="heading" variant="display" color="accent" isCentered>
            {"You chose\neach other"}
          </AppText>
        </View>
        <View style={[styles.photos, { maxWidth: height * PHOTOS_WIDTH_PER_WINDOW_HEIGHT }]}>
          <TiltedPhoto side="left" url={ownCard?.photos[0]?.cardUrl} />
          <TiltedPhoto side="right" url={card.photos[0]?.cardUrl} />
        </View>
        <AppText variant="prose" isCentered style={styles.caption}>
          You and {card.displayName} can chat and call now.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly" },
  heading: { alignItems: "center", gap: spacing.lg },
  photos: {
    width: "100%",
    flexDirection: "row",
    justifyContent: "center",
    paddingVertical: spacing.xl,
  },
  caption: { alignSelf: "stretch" },
});
