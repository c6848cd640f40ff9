/** The closed set of push texts: none can carry a name, a photo or a mode. */
export const PUSH_TEXTS = {
  matches: "You have a new match",
  messages: "New message",
  calls: "Incoming call",
} as const;

export type NotificationKind = keyof typeof PUSH_TEXTS;
export type PushText = (typeof PUSH_TEXTS)[NotificationKind];

/** `notificationChoices/{userId}`, written by its owner. A missing document enables every kind. */
export type NotificationChoices = Record<NotificationKind, boolean>;

export const DEFAULT_NOTIFICATION_CHOICES: NotificationChoices = {
  matches: true,
  messages: true,
  calls: true,
};
