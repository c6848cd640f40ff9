import type { MatchDocument } from "../../domain/documents/match";

export function isNewMatch({ state, lastMessage }: MatchDocument): boolean {
  return state === "active" && lastMessage === null;
}

export function getActivityTimeMs({ lastMessage, createdAt }: MatchDocument): number {
  return (lastMessage?.sentAt ?? createdAt).toMillis();
}

/** Splits `matches` into the non-empty sections of the list, each with the latest activity first. */
export function buildMatchSections<Match extends MatchDocument>(matches: Match[]) {
  const sorted = [...matches].sort(
    (first, second) => getActivityTimeMs(second) - getActivityTimeMs(first),
  );
  return [
    { key: "new", title: "New matches", data: sorted.filter(isNewMatch) },
    { key: "started", title: "Messages", data: sorted.filter((match) => !isNewMatch(match)) },
  ].filter(({ data }) => data.length > 0);
}
