import { createContext, use } from "react";
import type { Backend } from "../networking/backend";
import type { CallTransport } from "../types/callTransport";
import type { PushService } from "../types/pushService";

/** What an entry point hands to `App`. */
export interface Services {
  backend: Backend;
  pushService: PushService;
  callTransport: CallTransport;
  /** The operator's address for appeals and safety concerns. */
  supportEmail: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
