/** A phone has no address bar, and each sign-in starts at Today. */
export function resetAddress(): void {}
