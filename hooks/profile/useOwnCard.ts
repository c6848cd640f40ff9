import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import { useActiveProfile } from "../../context/SessionContext";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import { getApprovedPhotoIds } from "../../domain/photos";
import { callFunction } from "../../networking/callFunction";

/** The member's card as others see it, fetched again whenever its content changes. */
export function useOwnCard() {
  const { backend } = useServices();
  const { id, displayName, bio, photos } = useActiveProfile();
  return useQuery({
    queryKey: ["previewCard", id, displayName, bio, getApprovedPhotoIds(photos)],
    queryFn: () => callFunction(backend, "previewCard", {}),
    placeholderData: keepPreviousData,
    refetchInterval: MEDIA_REFRESH_MS,
  });
}
