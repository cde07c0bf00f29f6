export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

export function addMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}
