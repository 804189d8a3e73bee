import countOf from '../../utils/countOf.js';

export default function groupSummary({
  role,
  ownerEmail,
  serverCount,
  memberCount,
}) {
  const servers =
    serverCount > 0 ? countOf(serverCount, 'server') : 'No servers';
  if (role !== 'owner') {
    return `${servers} · shared by ${ownerEmail}`;
  }
  return memberCount > 1 ? `${servers} · ${memberCount} members` : servers;
}
