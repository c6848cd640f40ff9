export const passkeysContract = {};
