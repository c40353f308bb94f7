/** The fields of `edited` that differ from those of `saved`. */
export function changedFields<Values extends object>(edited: Values, saved: NoInfer<Values>): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in edited)
    if (JSON.stringify(edited[name]) !== JSON.stringify(saved[name])) changes[name] = edited[name];
  return changes;
}
