/**
 * Exact times are sealed, so SQL knows only a log row's day and position. A
 * day's timeline is a sealed list of `[second, position]`, one mark a minute. It
 * narrows a search by time, and gives a late row its place in the order.
 */
import { dayOf, MINUTE } from '../time.js';

const secondOf = time => Math.floor(time.getTime() / 1000);

async function readMarks({ db, vault }, time) {
  const day = dayOf(time);
  const row = await db.row`SELECT sealed FROM timelines WHERE day = ${day}`;
  return row ? vault.open('timelines', day, row.sealed) : [];
}

/** Two processes may overwrite each other's mark. Either one is true. */
export async function markTimeline(context) {
  const { db, vault, clock } = context;
  const now = clock.now();
  const marks = await readMarks(context, now);
  if (marks.length > 0 && secondOf(now) - marks.at(-1)[0] < MINUTE) {
    return;
  }
  const { position } = await db.row`SELECT nextval('log_position') AS position`;
  marks.push([secondOf(now), Number(position)]);
  await db.run`
    INSERT INTO timelines (day, sealed)
    VALUES (${dayOf(now)}, ${vault.seal('timelines', dayOf(now), marks)})
    ON CONFLICT (day) DO UPDATE SET sealed = excluded.sealed`;
}

/** The position of that day's first mark after `time`, if there is one. */
export async function positionAfter(context, time) {
  const marks = await readMarks(context, time);
  return marks.find(([second]) => second > secondOf(time))?.[1];
}

/** The position of that day's last mark before `time`, if there is one. */
export async function positionBefore(context, time) {
  const marks = await readMarks(context, time);
  return marks.findLast(([second]) => second < secondOf(time))?.[1];
}
