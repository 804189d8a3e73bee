/**
 * Rules for typed input, shared by forms and routes. Each `…Problem` returns
 * the message to show, or undefined when the input is good.
 */
import {
  MAX_EMAIL_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_SERVER_NAME_LENGTH,
  OFFLINE_WINDOW_SEC,
  PASSWORD_LENGTH,
} from './limits.js';

// Leaves out everything that has a meaning in a mail header.
const ADDRESS = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

// Controls, and the marks that reverse the direction of the text around them.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

export const cleanEmail = typed => typed.trim().toLowerCase();

export const cleanName = typed => typed.trim().replace(/\s+/g, ' ');

/** For text that cannot be refused, such as a Unix user's name. */
export const printable = text => text.replace(UNPRINTABLE, '\ufffd');

export function emailProblem(typed) {
  const email = cleanEmail(typed);
  return email.length <= MAX_EMAIL_LENGTH && ADDRESS.test(email)
    ? undefined
    : 'Enter an e-mail address, like name@example.com.';
}

export function passwordProblem(password) {
  const { min, max } = PASSWORD_LENGTH;
  const { length } = [...password];
  if (length < min) {
    return `Use at least ${min} characters.`;
  }
  return length > max ? `Use at most ${max} characters.` : undefined;
}

const nameProblem = max => typed => {
  const name = cleanName(typed);
  const { length } = [...name];
  if (length === 0) {
    return 'Enter a name.';
  }
  if (length > max) {
    return `A name has at most ${max} characters. This one has ${length}.`;
  }
  return printable(name) === name
    ? undefined
    : 'A name cannot contain control characters.';
};

export const groupNameProblem = nameProblem(MAX_GROUP_NAME_LENGTH);

export const serverNameProblem = nameProblem(MAX_SERVER_NAME_LENGTH);

/** Takes a number, or the text of a form field. */
export function offlineWindowProblem(typed) {
  const { min, max } = OFFLINE_WINDOW_SEC;
  const text = String(typed).trim();
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max
    ? undefined
    : `The window is a whole number of seconds from ${min} to ${max}.`;
}

/** Takes dates or ISO 8601 strings. Either end may be missing. */
export function dateRangeProblem(from, to) {
  return from && to && new Date(from) > new Date(to)
    ? 'The start date is after the end date.'
    : undefined;
}
