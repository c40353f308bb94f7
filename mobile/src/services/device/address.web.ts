/** The address would otherwise put the next account on the last one's screen. */
export const resetAddress = (): void => history.replaceState(null, '', '/');
