import { openChat } from "./chat";
import { clickButton } from "./controls";

export async function openReportFromChat(page, displayName) {
  await openChat(page, displayName);
  await clickButton(page, "More options");
  await clickButton(page, "Report");
}
