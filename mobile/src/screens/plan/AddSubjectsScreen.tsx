export function AddSubjectsScreen() {
  return null;
}
