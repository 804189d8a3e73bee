import { dateRangeProblem } from '../../common/inputRules.js';
import { STATUSES } from '../../common/vocabulary.js';
import { refuseProblem } from '../http/refusals.js';
import * as is from '../http/schemas.js';
import { LOGIN } from '../logins/present.js';
import { CURSOR_PATTERN, searchLogs } from './search.js';

const FILTERS = {
  groupId: is.id,
  serverId: is.id,
  status: is.oneOf(STATUSES),
  from: is.time,
  to: is.time,
  cursor: { ...is.text, pattern: CURSOR_PATTERN },
  limit: { ...is.count, minimum: 1, maximum: 200, default: 50 },
};

// The schema lets a leap second through, which Date cannot hold.
function readInstant(query, field) {
  const instant = query[field] && new Date(query[field]);
  const isUnreadable = Number.isNaN(instant?.getTime());
  refuseProblem(field, isUnreadable && 'That time cannot be read.');
  return instant;
}

export async function logRoutes(app, { context }) {
  app.get(
    '/v1/logs',
    is.described('Search the log, newest first', {
      querystring: is.object({}, FILTERS),
      reply: { logs: is.listOf(LOGIN), nextCursor: is.orNull(is.text) },
    }),
    async ({ device, query }) => {
      const from = readInstant(query, 'from');
      const to = readInstant(query, 'to');
      refuseProblem('from', dateRangeProblem(from, to));
      return searchLogs(context, device.accountId, { ...query, from, to });
    },
  );
}
