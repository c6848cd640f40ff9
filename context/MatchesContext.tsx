import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, use, useMemo, type PropsWithChildren } from "react";
import type { ProfileCard } from "../domain/cards";
import type { MatchCards } from "../domain/contract/matches";
import type { MatchDocument } from "../domain/documents/match";
import { MEDIA_REFRESH_MS } from "../domain/limits";
import { isInGoodStanding } from "../domain/standing";
import { callFunction } from "../networking/callFunction";
import { watchMatches } from "../networking/matches";
import { useSubscription } from "../util/useSubscription";
import { useServices } from "./ServicesContext";
import { useAccount } from "./SessionContext";

export interface MatchWithCard extends MatchDocument {
  /** The other person, or null if they deleted their account. */
  card: ProfileCard | null;
}

interface MatchesState {
  /** Undefined until first loaded. A new match is listed once its card has loaded. */
  data: MatchWithCard[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
}

const MatchesContext = createContext<MatchesState | null>(null);

/** Shares one listener and one card request among all screens. */
export function MatchesProvider({ children }: PropsWithChildren) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const { user } = useAccount();
  const profileId = isInGoodStanding(user) ? user.activeProfileId : null;
  const matches = useSubscription(
    useMemo(() => (profileId ? watchMatches(backend, profileId) : null), [backend, profileId]),
  );

  const activeIds = matches.data?.filter(({ state }) => state === "active").map(({ id }) => id);
  const cards = useQuery({
    queryKey: ["listMatchCards", activeIds],
    queryFn: async (): Promise<MatchCards> =>
      activeIds?.length ? callFunction(backend, "listMatchCards", {}) : {},
    enabled: activeIds !== undefined,
    // Unlike placeholder data, the previous cards survive a failure of the new request.
    initialData: () =>
      queryClient.getQueriesData<MatchCards>({ queryKey: ["listMatchCards"] }).at(-1)?.[1],
    refetchInterval: MEDIA_REFRESH_MS,
  });

  const data = useMemo(() => {
    const cardsByMatchId = cards.data;
    if (!matches.data || !cardsByMatchId) return undefined;
    return matches.data.flatMap((match): MatchWithCard[] => {
      if (match.state !== "active") return [{ ...match, card: null }];
      const card = cardsByMatchId[match.id];
      return card ? [{ ...match, card }] : [];
    });
  }, [matches.data, cards.data]);

  function refetch() {
    matches.refetch();
    void cards.refetch();
  }

  const error = matches.error ?? cards.error;
  return (
    <MatchesContext value={{ data, error, isFetching: cards.isFetching, refetch }}>
      {children}
    </MatchesContext>
  );
}

export function useMatches(): MatchesState {
  const state = use(MatchesContext);
  if (state === null) throw new Error("useMatches requires a MatchesProvider");
  return state;
}

/** Returns the state of one match. Its `data` is undefined while loading and null if it is gone. */
export function useMatch(matchId: string) {
  const { data: matches, ...state } = useMatches();
  const match = matches?.find(({ id }) => id === matchId);
  const isSettled = matches !== undefined && !state.isFetching && state.error === null;
  return { ...state, data: match ?? (isSettled ? null : undefined) };
}
