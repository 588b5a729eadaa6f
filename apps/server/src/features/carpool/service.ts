export const tripHooks = {};
