import countOf from '../../utils/countOf.js';

export default function groupSummary({
  role,
  ownerEmail,
  serverCount,
  memberCount,
}) {
  const servers = countOf(serverCount, 'server');
  if (role !== 'owner') {
    return `${servers} · shared by ${ownerEmail}`;
  }
  return memberCount > 1 ? `${servers} · ${memberCount} members` : servers;
}
