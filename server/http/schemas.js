/** Building blocks for the JSON Schemas of requests and replies. */
import { REFUSAL_CODES } from './refusals.js';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const text = { type: 'string' };
export const flag = { type: 'boolean' };
export const count = { type: 'integer' };
export const id = { type: 'string', pattern: UUID.source };
export const time = { type: 'string', format: 'date-time' };

export const oneOf = values => ({ type: 'string', enum: values });

export const listOf = items => ({ type: 'array', items });

export const orNull = schema => ({
  ...schema,
  ...(schema.enum && { enum: [...schema.enum, null] }),
  nullable: true,
});

export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  ...(Object.keys(required).length > 0 && { required: Object.keys(required) }),
});

export const idParams = object({ id });

/** For a route that asks for the password unless one was given lately. */
export const withPassword = (required = {}, optional = {}) =>
  object(required, { ...optional, password: text });

export const refusal = (more = {}) =>
  object(
    { code: oneOf(REFUSAL_CODES), message: text },
    { field: text, ...more },
  );

export const SHARED_REFUSAL = { $id: 'Refusal', ...refusal() };

/** The options of a JSON route whose success has the properties `reply`. */
export const described = (
  summary,
  { reply = {}, refusals, ...input } = {},
) => ({
  schema: {
    summary,
    ...input,
    response: {
      200: object(reply),
      ...refusals,
      default: { $ref: 'Refusal#' },
    },
  },
});
