import type { moderationContract } from "../../../domain/contract/moderation";
import type { ServerModule } from "../serverModule";
import { acknowledgeWarning } from "./acknowledgeWarning";
import { decideReport, liftSanction } from "./decideReport";
import { listDecisions } from "./decisionLog";
import { endSuspensions } from "./endSuspensions";
import { findSanctions } from "./findSanctions";
import { getReportCase } from "./getReportCase";
import { countReports, listReports } from "./reportQueue";

export const moderationModule: ServerModule<typeof moderationContract> = {
  handlers: {
    countReports,
    listReports,
    getReportCase,
    decideReport,
    liftSanction,
    listDecisions,
    findSanctions,
    acknowledgeWarning,
  },
  jobs: { endSuspensions: { options: { schedule: "every 1 minutes" }, run: endSuspensions } },
};
