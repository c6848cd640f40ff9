import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "../../domain/time";
import type { Dependencies } from "../../functions/src/dependencies";
import { jobs } from "../../functions/src/modules";

const JOB_INTERVAL_MS = 3 * SECOND_MS;

/** Runs every timed job until the process exits, because the emulator never fires `onSchedule`. */
export async function runJobsOnTimer(dependencies: Dependencies): Promise<never> {
  for (;;) {
    await sleep(JOB_INTERVAL_MS);
    for (const [name, job] of Object.entries(jobs)) {
      await job.run(dependencies).catch((error) => console.error(`Job ${name} failed:`, error));
    }
  }
}
