export function SubjectChaptersScreen() {
  return null;
}
