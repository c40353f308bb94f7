/** A phone presses every kind of control from a keyboard by itself. */
export const pressOnSpace = (_role: string, _onPress: () => void): object => ({});
