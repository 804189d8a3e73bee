import untrusted from './untrusted.js';

/** As it was typed in the terminal: `deploy@web-1`. */
export const loginName = ({ unixUser, serverName }) =>
  `${untrusted(unixUser)}@${untrusted(serverName)}`;

export const loginOrigin = ({ sessionType, sourceIp, newAddress }) =>
  `${sessionType} from ${newAddress ? 'new address ' : ''}${untrusted(
    sourceIp,
  )}`;

const WISHES = {
  shell: 'wants to open a shell',
  sftp: 'wants to transfer files with sftp',
  rsync: 'wants to transfer files with rsync',
  other: 'wants to run a command',
};

/** Follows `loginName`. */
export const loginWish = ({ sessionType, test }) =>
  test ? 'asks for a test approval' : WISHES[sessionType];
