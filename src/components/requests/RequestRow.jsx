import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { REQUEST_LIFETIME_SEC } from '../../../common/limits.js';
import useArmed from '../../hooks/useArmed.js';
import { formatSessionType, loginName } from '../../utils/loginText.js';
import { clockTime } from '../../utils/times.js';
import untrusted from '../../utils/untrusted.js';
import CountdownRing from '../CountdownRing.jsx';
import Row from '../Row.jsx';
import Text from '../Text.jsx';
import RequestBadges from './RequestBadges.jsx';

function RequestRow({ request }) {
  const navigation = useNavigation();
  const armed = useArmed();
  const { createdAt, groupName, ownerEmail } = request;
  const context = [
    clockTime(createdAt),
    untrusted(groupName),
    ownerEmail && `shared by ${ownerEmail}`,
  ];
  return (
    <Row
      title={
        <Text mono bold>
          {loginName(request)}
        </Text>
      }
      disabled={!armed}
      onPress={() =>
        navigation.navigate('Request', { id: request.id, prompted: true })
      }
      trailing={
        <CountdownRing
          expiresAt={request.expiresAt}
          durationSec={REQUEST_LIFETIME_SEC}
        />
      }
    >
      <Text variant="detail">
        {formatSessionType(request.sessionType)} from{' '}
        <Text variant="detail" tone="text" mono>
          {untrusted(request.sourceIp)}
        </Text>
      </Text>
      <Text variant="detail">{context.filter(Boolean).join(' · ')}</Text>
      <RequestBadges request={request} />
    </Row>
  );
}

export default memo(RequestRow);
