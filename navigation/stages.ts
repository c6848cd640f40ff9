import { isInGoodStanding } from "../domain/standing";
import type { Account } from "../networking/session";
import type { StackRoutes } from "../types/navigation";

export type Stage = "signIn" | "notice" | "onboarding" | "member";

export function getStage(account: Account | null): Stage {
  if (account === null) return "signIn";
  const { user, profile } = account;
  // A warning waits for the end of a call. Every other sanction has already ended it.
  if (!isInGoodStanding(user) || (user.notice && !user.liveCall)) return "notice";
  return profile?.isComplete && user.hasLocation ? "member" : "onboarding";
}

function getOnboardingRouteNames({ user, profile }: Account): (keyof StackRoutes)[] {
  if (profile === null) return [user.role === "moderator" ? "ModeratorConsole" : "ModeChoice"];
  // After a mode switch, only the new mode's profile is missing.
  if (user.hasLocation) return ["ProfileSetup"];
  if (!profile.isComplete) return ["ModeChoice", "ProfileSetup"];
  return ["ModeChoice", "ProfileSetup", "LocationPrompt"];
}

/** Returns the history that a stage opens with, so that onboarding resumes where it stopped. */
export function getInitialRouteNames(account: Account | null): (keyof StackRoutes)[] {
  if (account === null) return ["Welcome"];
  const stage = getStage(account);
  if (stage === "onboarding") return getOnboardingRouteNames(account);
  return [stage === "notice" ? "AccountNotice" : "Tabs"];
}
