import { sql } from '../database/sql.js';
import { UUID } from '../http/schemas.js';
import { presentLogin } from '../logins/present.js';
import { addSeconds, dayOf, MINUTE } from '../time.js';
import { positionAfter, positionBefore } from './timeline.js';

export const CURSOR_PATTERN = `^-?\\d{1,7}_\\d{1,16}_${UUID.source.slice(1)}`;

// Covers a slow INSERT, and processes whose clocks differ a little.
const SLACK_SEC = MINUTE;
const SPARE_ROWS = 10;
const MAX_SCAN_ROWS = 2000;

const cursorAt = row => `${row.day}_${row.position}_${row.id}`;

const allOf = conditions =>
  conditions.filter(Boolean).reduce((a, b) => sql`${a} AND ${b}`, sql`true`);

function olderThan(cursor) {
  const [day, position, id] = cursor.split('_');
  return sql`(day, position, id) < (${day}, ${position}, ${id})`;
}

async function notMuchAfter(context, to) {
  const time = addSeconds(to, SLACK_SEC);
  const position = await positionAfter(context, time);
  const last = position ?? Number.MAX_SAFE_INTEGER;
  return sql`(day, position) <= (${dayOf(time)}, ${last})`;
}

async function notMuchBefore(context, from) {
  const time = addSeconds(from, -SLACK_SEC);
  const first = (await positionBefore(context, time)) ?? 0;
  return sql`(day, position) >= (${dayOf(time)}, ${first})`;
}

// One short index scan for each group, which fetches keys only. A plain
// `group_id IN (…)` would sort every row of those groups.
const scan = ({ db }, { groups, rows, size }) => db.unpreparedRows`
  SELECT l.* FROM (
    SELECT newest.* FROM memberships m, LATERAL (
      SELECT day, position, id FROM logins
      WHERE group_id = m.group_id AND ${rows}
      ORDER BY day DESC, position DESC, id DESC LIMIT ${size}) newest
    WHERE ${groups}
    ORDER BY day DESC, newest.position DESC, newest.id DESC LIMIT ${size}) page
  JOIN login_details l ON l.id = page.id
  ORDER BY page.day DESC, page.position DESC, page.id DESC`;

async function* candidates(context, accountId, query) {
  const { groupId, serverId, status, from, to } = query;
  const groups = allOf([
    sql`m.account_id = ${accountId}`,
    groupId && sql`m.group_id = ${groupId}`,
  ]);
  const filters = [
    serverId && sql`server_id = ${serverId}`,
    status && sql`status = ${status}`,
    from && (await notMuchBefore(context, from)),
  ];
  let start = query.cursor
    ? olderThan(query.cursor)
    : to && (await notMuchAfter(context, to));
  let size = query.limit + SPARE_ROWS;
  for (;;) {
    const rows = allOf([...filters, start]);
    const found = await scan(context, { groups, rows, size });
    yield* found;
    if (found.length < size) {
      return;
    }
    start = olderThan(cursorAt(found.at(-1)));
    size = Math.min(size * 2, MAX_SCAN_ROWS);
  }
}

function isWithin({ from, to }, { createdAt }) {
  const time = new Date(createdAt);
  return (!from || time >= from) && (!to || time <= to);
}

const newestFirst = logs =>
  logs.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

export async function searchLogs(context, accountId, query) {
  const logs = [];
  let lastRow;
  for await (const row of candidates(context, accountId, query)) {
    const login = presentLogin(context, row, accountId);
    if (isWithin(query, login)) {
      if (logs.length === query.limit) {
        return { logs: newestFirst(logs), nextCursor: cursorAt(lastRow) };
      }
      logs.push(login);
      lastRow = row;
    }
  }
  return { logs: newestFirst(logs), nextCursor: null };
}
