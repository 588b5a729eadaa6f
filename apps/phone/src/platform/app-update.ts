/** The action that moves to a newer version, once one is waiting. On phones the store does this. */
export const useAppUpdate = (): (() => void) | undefined => undefined;
