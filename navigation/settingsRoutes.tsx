/** Open to every signed-in account. */
export const settingsRoutes = <></>;

/** Open to everyone. */
export const informationRoutes = <></>;
