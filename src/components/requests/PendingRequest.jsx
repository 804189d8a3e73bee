import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { beginReview } from '../../stores/usePromptStore.js';
import { loginName, loginWish } from '../../utils/loginText.js';
import untrusted from '../../utils/untrusted.js';
import Banner from '../Banner.jsx';
import NameTitle from '../NameTitle.jsx';
import Screen from '../Screen.jsx';
import Text from '../Text.jsx';
import DecisionBar from './DecisionBar.jsx';
import LoginFacts from './LoginFacts.jsx';
import NewAddressBadge from './NewAddressBadge.jsx';
import ReferencePanel from './ReferencePanel.jsx';
import SeveralWaitingBanner from './SeveralWaitingBanner.jsx';

export default function PendingRequest({ request, decision }) {
  useFocusEffect(useCallback(() => beginReview(request.id), [request.id]));

  return (
    <Screen footer={<DecisionBar request={request} decision={decision} />}>
      <View style={styles.summary}>
        <NameTitle name={loginName(request)} />
        <Text tone="muted">{loginWish(request)} from</Text>
        <View style={styles.source}>
          <Text mono bold style={styles.address}>
            {untrusted(request.sourceIp)}
          </Text>
          {request.newAddress && <NewAddressBadge />}
        </View>
      </View>
      <ReferencePanel request={request} />
      <SeveralWaitingBanner />
      {request.quiet && (
        <Banner
          icon="bell-off-outline"
          title="This address keeps trying"
          message="Several of its logins were just denied or left to expire, so this one made no sound."
        />
      )}
      <LoginFacts login={request} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  address: { maxWidth: '100%' },
});
