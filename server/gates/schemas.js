/** The keys of each gate route, as they are once the lines are parsed. */
import { OFFLINE_WINDOW_SEC } from '../../common/limits.js';
import {
  END_REASONS,
  MODES,
  SESSION_TYPES,
  STATUSES,
} from '../../common/vocabulary.js';
import { count, id, listOf, object, oneOf, text } from '../http/schemas.js';
import { GUARD_STATES } from '../servers/contact.js';

export const PROOF = /^[0-9a-f]{64}$/;

const matching = ({ source }) => ({ ...text, pattern: source });
const bit = { ...count, minimum: 0, maximum: 1 };
const entries = { ...listOf(text), maxItems: 100 };

const BACKLOG = {
  revision: { ...text, pattern: '^[ -~]{0,64}$' },
  spent: entries,
  log: entries,
  sessions: entries,
};

const STATE = {
  revision: text,
  mode: oneOf(MODES),
  window: count,
  device: listOf(text),
  keys: listOf(text),
};

const VERDICT = {
  status: oneOf(STATUSES),
  reason: oneOf(END_REASONS),
  approver: id,
};

const described = (summary, body, answer, more) => ({
  schema: {
    summary,
    consumes: ['text/plain'],
    produces: ['text/plain'],
    body,
    response: {
      default: object(
        { result: oneOf(['ok', 'error', 'released']) },
        { message: text, token: text, ...answer },
      ),
    },
    ...more,
  },
});

export const ENROLL = described(
  'Enroll a server',
  object({ code: text, hostname: text }),
  { server: id, secret: text, release_hash: text, name: text, group: text },
  { security: [] },
);

export const SYNC = described(
  "Take a gate's backlog and give it the group's state",
  object(
    {},
    {
      ...BACKLOG,
      hostname: text,
      guard: oneOf(GUARD_STATES),
      finding: listOf(text),
    },
  ),
  STATE,
);

export const LOGIN = described(
  'Report a login',
  object(
    {
      id,
      user: text,
      address: text,
      type: oneOf(SESSION_TYPES),
      left_ms: { ...count, minimum: 0 },
    },
    { ...BACKLOG, unattended: bit, test: bit },
  ),
  { ...STATE, ...VERDICT },
);

export const WAIT = described('Wait for a verdict', object({ id }), VERDICT);

const TYPED = {
  proof: matching(PROOF),
  challenge: matching(/^\d{6}$/),
  response: matching(/^\d{8}$/),
  window: {
    ...count,
    minimum: OFFLINE_WINDOW_SEC.min,
    maximum: OFFLINE_WINDOW_SEC.max,
  },
};

export const CODE = described(
  'Try an offline response or an emergency key',
  {
    ...object({ id }, TYPED),
    oneOf: [
      { required: ['challenge', 'response', 'window'] },
      { required: ['proof'] },
    ],
  },
  { code: oneOf(['accepted', 'wrong', 'used']), ...VERDICT },
);

export const WITHDRAW = described(
  'End a login that no longer waits',
  object({ id, reason: oneOf(['withdrawn', 'timeout']) }),
  VERDICT,
);
