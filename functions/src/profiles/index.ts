import type { profilesContract } from "../../../domain/contract/profiles";
import type { ServerModule } from "../serverModule";
import { chooseMode } from "./chooseMode";
import { previewCard } from "./previewCard";
import { saveLocation } from "./saveLocation";
import { saveProfile } from "./saveProfile";

export const profilesModule: ServerModule<typeof profilesContract> = {
  handlers: { chooseMode, saveProfile, previewCard, saveLocation },
};
