import { REPORT_MESSAGE_COUNT } from "../domain/limits";

interface PrivacySection {
  title: string;
  entries: { subject: string; text: string }[];
}

/** Describes what the server stores. Update it with any change to a collection or to deletion. */
export const PRIVACY_NOTICE: PrivacySection[] = [
  {
    title: "What we keep",
    entries: [
      {
        subject: "Your account",
        text: "Your e-mail address, date of birth, time zone, current mode and when you joined. For a passkey we keep its public key and when it was used, never your face or fingerprint.",
      },
      {
        subject: "Your profiles",
        text: "For each mode: your name, bio, gender, and who you'd like to meet.",
      },
      {
        subject: "Your photos",
        text: "The original, only until it has been checked. After that we keep copies with no place, time or camera details, and the result of the check. A short signature of each photo, which spots stolen pictures, stays until you delete your account.",
      },
      {
        subject: "Your location",
        text: "One position, rounded to about a kilometre, or the centre of the city you chose. We keep no history of where you've been.",
      },
      {
        subject: "What you do here",
        text: "Your latest Discover cards, Nudges, passes, matches, blocks and messages, and when calls started and ended. Messages aren't end-to-end encrypted, and stay with us after a match ends so that they can still be reported. Calls are never recorded.",
      },
      {
        subject: "Your device",
        text: "Your notification choices, and a token that lets us notify your phone. To limit abuse, we count sign-in requests for a day or two under a scrambled form of your e-mail and network address.",
      },
    ],
  },
  {
    title: "Who sees it",
    entries: [
      {
        subject: "Other members",
        text: "People in your current mode see that profile's name, age, bio, approved photos and a distance band. They never see your e-mail address, birthday, position, preferences or other profile.",
      },
      {
        subject: "Moderators",
        text: `Photos that need a person to check them, with that profile's name, age and other photos. Reports, and past decisions about the people in them. A report holds a copy of the profile, its photos and the last ${REPORT_MESSAGE_COUNT} messages between the two people. For an appeal, a moderator can look up a ban or suspension by e-mail address.`,
      },
      {
        subject: "Services that run Daylit",
        text: "Google Firebase holds our database and sign-in, and logs requests with their network address. Other providers store photos, send e-mail, relay calls and deliver notifications. A notification never holds a name, a photo or your mode.",
      },
    ],
  },
  {
    title: "When you delete your account",
    entries: [
      {
        subject: "What goes",
        text: "You're hidden at once. Everything else is erased, usually within minutes and always within 30 days, apart from the three things below.",
      },
      {
        subject: "Chats with current matches",
        text: "The other person can still read them, from “Deleted user”.",
      },
      {
        subject: "Reports",
        text: "Reports by you or about you stay, with their evidence and our decisions.",
      },
      {
        subject: "A scrambled form of your e-mail address",
        text: "Only while a ban, a suspension or an open report stands, so that joining again doesn't clear it.",
      },
    ],
  },
];
