import { useCalendars } from "expo-localization";
import { useEffect } from "react";
import { useAccount } from "../../context/SessionContext";
import { useCallableMutation } from "../useCallable";

/** Tells the server when the phone's time zone changes. After a failure, the next launch retries. */
export function useTimeZoneSync(): void {
  const { nextTimeZone } = useAccount().user;
  const [{ timeZone }] = useCalendars();
  const { mutate } = useCallableMutation("saveTimeZone", { meta: { isErrorShownInline: true } });

  useEffect(() => {
    if (timeZone && timeZone !== nextTimeZone) mutate({ timeZone });
  }, [timeZone, nextTimeZone, mutate]);
}
