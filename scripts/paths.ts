import { join } from "node:path";

export const ROOT_DIRECTORY = join(__dirname, "..");

export function resolveFromRoot(...segments: string[]): string {
  return join(ROOT_DIRECTORY, ...segments);
}
