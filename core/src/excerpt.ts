/** The start of a text on one line, with an ellipsis if it is longer than `length` characters. */
export function excerpt(text: string, length: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}
