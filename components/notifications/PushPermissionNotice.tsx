import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import { openSystemSettings } from "../../util/openSystemSettings";
import Button from "../kit/Button";
import Notice from "../kit/Notice";

/** Says why this device gets no notifications, and offers the way to change that. */
export default function PushPermissionNotice() {
  const { permission, request } = usePushPermission();

  if (permission === undefined || permission === "granted") return null;
  if (permission === "unsupported") {
    return <Notice>Notifications arrive in the Daylit app on your phone.</Notice>;
  }
  return (
    <>
      <Notice tone="waiting" icon="notifications-off-outline">
        Notifications are off on this phone.
      </Notice>
      {permission === "denied" ? (
        <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />
      ) : (
        <Button
          label="Turn on notifications"
          variant="secondary"
          isLoading={request.isPending}
          onPress={request.mutate}
        />
      )}
    </>
  );
}
