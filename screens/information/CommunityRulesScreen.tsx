import AppText from "../../components/kit/AppText";
import InfoRow from "../../components/kit/InfoRow";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import { MAX_SUSPENSION_DAYS, MIN_AGE } from "../../domain/limits";

export default function CommunityRulesScreen() {
  return (
    <Screen title="Community rules">
      <AppText role="heading" variant="headline" color="accent">
        Be real, be kind
      </AppText>
      <InfoRow
        icon="person-outline"
        title="Be an adult, and be yourself"
        description={`Daylit is for people who are ${MIN_AGE} or older. Keep one account, with your true age.`}
      />
      <InfoRow
        icon="camera-outline"
        title="Use real photos of you"
        description="No filters, retouching or AI, no nudity, and no pictures of someone else."
      />
      <InfoRow
        icon="heart-outline"
        title="Treat people with respect"
        description="No harassment, threats or hate. Choosing a mode is never consent, and no means no."
      />
      <InfoRow
        icon="lock-closed-outline"
        title="Keep private things private"
        description="Don't share or record anyone's profile, messages or calls, or tell others that they're here."
      />
      <InfoRow
        icon="cash-outline"
        title="Leave money out of it"
        description="No selling, advertising, investment tips or asking for money."
      />
      <InfoRow
        icon="flag-outline"
        title="Report honestly"
        description="Tell us when something is wrong. Never use a report to get back at someone."
      />
      <Notice title="A person reviews every report.">
        Breaking these rules can lead to a warning, a suspension of up to {MAX_SUSPENSION_DAYS} days
        or a ban. You can appeal each of them.
      </Notice>
    </Screen>
  );
}
