import AppText from "../../components/kit/AppText";
import InfoRow from "../../components/kit/InfoRow";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import ContactRow from "../../components/settings/ContactRow";

export default function SafetyAdviceScreen() {
  return (
    <Screen title="Safety advice">
      <AppText role="heading" variant="headline" color="accent">
        Look after yourself
      </AppText>
      <Notice tone="waiting" icon="call" title="In danger right now?">
        Call your local emergency number first.
      </Notice>
      <InfoRow
        icon="videocam-outline"
        title="Have a video call first"
        description="A checked photo isn't proof of who someone is. Call here, and keep your number to yourself."
      />
      <InfoRow
        icon="cash-outline"
        title="Never send money or codes"
        description="Not for a ticket, an emergency or an investment. We'll never ask for your sign-in code."
      />
      <InfoRow
        icon="eye-off-outline"
        title="Share details slowly"
        description="Hold back your surname, address and workplace. Anything you send or show can be copied."
      />
      <InfoRow
        icon="cafe-outline"
        title="Meet in public"
        description="Tell a friend where you'll be, make your own way there and back, and keep your drink in sight."
      />
      <InfoRow
        icon="hand-left-outline"
        title="You can always stop"
        description="Talk about limits and protection first. If something feels wrong, leave, block and report. They never learn who reported them."
      />
      <ContactRow label="Write to our safety team" />
    </Screen>
  );
}
