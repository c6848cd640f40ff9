import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Discover: undefined;
  Nudges: undefined;
  Matches: undefined;
  Profile: undefined;
  Settings: undefined;
};

/** The profile that a block, unmatch or report applies to. */
export interface ProfileTarget {
  profileId: string;
  displayName: string;
  /** Set if there is an active match with the profile. */
  matchId?: string;
}

export type StackRoutes = {
  Welcome: undefined;
  CodeEntry: { email: string };
  AgeTerms: { ticket: string };

  ModeChoice: undefined;
  ProfileSetup: undefined;
  LocationPrompt: undefined;
  CitySearch: { cause?: "denied" | "unavailable" };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileDetail: { profileId: string };
  MatchProfile: { matchId: string };
  MatchMoment: { matchId: string };
  ProfileEdit: { isPreferencesOnly: boolean } | undefined;
  SwitchMode: undefined;
  Chat: { matchId: string };
  VideoCall: undefined;

  Report: ProfileTarget;
  PastMatches: undefined;
  AccountNotice: undefined;

  BlockedList: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
  SafetyAdvice: undefined;

  ModeratorConsole: undefined;
  ReportCase: { reportId: string };
  RecentDecisions: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
