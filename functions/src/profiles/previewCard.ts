import type { Handler } from "../serverModule";
import { buildCard } from "./buildCard";
import { readActiveProfile } from "./readProfiles";

/** Returns the caller's own card with the nearest distance band. */
export const previewCard: Handler<"previewCard"> = async (dependencies, caller) =>
  buildCard(dependencies, await readActiveProfile(dependencies, caller), "under 2 km");
