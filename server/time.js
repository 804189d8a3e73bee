export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock = { now: () => new Date() };

export const addSeconds = (time, seconds) =>
  new Date(new Date(time).getTime() + seconds * 1000);

export const isOlderThan = (time, seconds, now) =>
  addSeconds(time, seconds) <= now;

/** UTC days since 1970. */
export const dayOf = time => Math.floor(time.getTime() / 1000 / DAY);
