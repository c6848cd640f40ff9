import { requireActiveProfileId } from "../authorization";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { buildCard } from "./buildCard";

/** Returns the caller's own card with the nearest distance band. */
export const previewCard: Handler<"previewCard"> = async (dependencies, caller) => {
  const reference = dependencies.collections.profiles.doc(requireActiveProfileId(caller));
  const profile = requireData(await reference.get(), "profile_missing");
  return buildCard(dependencies, profile, "under 2 km");
};
