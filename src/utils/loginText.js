import untrusted from './untrusted.js';

/** As it was typed in the terminal: `deploy@web-1`. */
export const loginName = ({ unixUser, serverName }) =>
  `${untrusted(unixUser)}@${untrusted(serverName)}`;

export const formatSessionType = sessionType =>
  sessionType === 'other' ? 'other session' : sessionType;

export function formatLoginOrigin({ sessionType, sourceIp, newAddress }) {
  const address = untrusted(sourceIp);
  const origin = newAddress ? `new address ${address}` : address;
  return `${formatSessionType(sessionType)} from ${origin}`;
}

const WISHES = {
  shell: 'wants to open a shell',
  sftp: 'wants to transfer files with sftp',
  rsync: 'wants to transfer files with rsync',
  other: 'wants to run a command',
};

/** Follows `loginName`. */
export const loginWish = ({ sessionType, test }) =>
  test ? 'asks for a test approval' : WISHES[sessionType];
