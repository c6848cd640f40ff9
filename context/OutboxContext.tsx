import type { PropsWithChildren } from "react";

export function OutboxProvider({ children }: PropsWithChildren) {
  return children;
}
