export const notificationsContract = {};
