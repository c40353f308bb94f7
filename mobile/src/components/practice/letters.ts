export const letterOf = (optionIndex: number): string => 'ABCD'.charAt(optionIndex);
