import { format } from 'date-fns';
import useSubmit from '../../hooks/useSubmit.js';
import untrusted from '../../utils/untrusted.js';
import Button from '../Button.jsx';
import Row from '../Row.jsx';
import Section from '../Section.jsx';
import { endTrust } from './groupActions.js';

function TrustRow({ group, trust }) {
  const { address, serverName, approvedByModel, expiresAt } = trust;
  const ending = useSubmit(() => endTrust(group, trust));
  const detail = [
    `Until ${format(expiresAt, 'HH:mm')}`,
    serverName && `${untrusted(serverName)} only`,
    approvedByModel && `approved on ${untrusted(approvedByModel)}`,
  ];
  return (
    <Row
      mono
      title={address}
      detail={detail.filter(Boolean).join(' · ')}
      control={
        <Button
          kind="plain"
          tone="danger"
          title="End now"
          label={`End now: ${address}`}
          busy={ending.busy}
          onPress={ending.submit}
        />
      }
    />
  );
}

export default function TrustedSection({ group, trusted }) {
  return (
    <Section
      icon="ip-network-outline"
      title="Trusted addresses"
      detail={
        trusted.length > 0
          ? 'Logins from these pass without asking.'
          : 'None right now. An address shows here once you approve a login from it.'
      }
    >
      {trusted.map(trust => (
        <TrustRow key={trust.id} group={group} trust={trust} />
      ))}
    </Section>
  );
}
