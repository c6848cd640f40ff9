import type { reportsContract } from "../../../domain/contract/reports";
import type { ServerModule } from "../serverModule";
import { retryEvidencePhotos } from "./evidencePhotos";
import { listPastMatches } from "./listPastMatches";
import { previewReport } from "./previewReport";
import { report } from "./report";

export const reportsModule: ServerModule<typeof reportsContract> = {
  handlers: { report, previewReport, listPastMatches },
  jobs: {
    retryEvidencePhotos: { options: { schedule: "every 1 minutes" }, run: retryEvidencePhotos },
  },
};
