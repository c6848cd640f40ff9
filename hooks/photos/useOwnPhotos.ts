import { keepPreviousData } from "@tanstack/react-query";
import { useActiveProfile } from "../../context/SessionContext";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import { hasCopies } from "../../domain/photos";
import { useCallableQuery } from "../useCallable";

/** The URLs of the active profile's checked photos. It refetches when a check completes. */
export function useOwnPhotos() {
  // Sorted, so that reordering does not change the query key.
  const photoIds = useActiveProfile()
    .photos.filter(hasCopies)
    .map((photo) => photo.id)
    .sort();
  return useCallableQuery(
    "getOwnPhotos",
    { photoIds },
    {
      enabled: photoIds.length > 0,
      placeholderData: keepPreviousData,
      refetchInterval: MEDIA_REFRESH_MS,
    },
  );
}
