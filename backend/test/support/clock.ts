/** A clock for a test server. It follows real time until it is set, and then stands still between moves. */
export function testClock(start?: string) {
  let fixed = start === undefined ? undefined : Date.parse(start);
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: (instant: string) => void (fixed = Date.parse(instant)),
    advance: (ms: number) => void (fixed = now().getTime() + ms),
  };
}
export type TestClock = ReturnType<typeof testClock>;
