/** React Native Web gives the space bar to buttons only, but people also use it on checkboxes, radios and switches. */
export const pressOnSpace = (role: string, onPress: () => void): object =>
  role === 'button'
    ? {}
    : {
        onKeyDown(event: KeyboardEvent) {
          if (event.key !== ' ') return;
          event.preventDefault();
          if (!event.repeat) onPress();
        },
      };
