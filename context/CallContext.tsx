import type { PropsWithChildren } from "react";

export function CallProvider({ children }: PropsWithChildren) {
  return children;
}
