export interface BreakSlots {
  /** The breaks that fall inside the task, where its timer prompts for them. */
  within: number;
  /** A break is due before the next task. */
  after: boolean;
}

/**
 * The breaks to suggest for a day's tasks, given their minutes in order. A task is broken after each full block, and
 * followed by a break when the next task's first block would take the unbroken focus past a block's length.
 */
export function breakSlots(taskMinutes: number[], breakEveryMin: number): BreakSlots[] {
  let unbroken = 0;
  return taskMinutes.map((minutes, index) => {
    const within = Math.ceil(minutes / breakEveryMin) - 1;
    unbroken += minutes - within * breakEveryMin;
    const next = taskMinutes[index + 1];
    const after = next !== undefined && unbroken + next > breakEveryMin;
    if (after) unbroken = 0;
    return { within, after };
  });
}
