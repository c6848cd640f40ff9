export const authContract = {};
