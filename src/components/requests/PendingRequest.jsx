import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { beginReview } from '../../stores/usePromptStore.js';
import { loginName, loginWish } from '../../utils/loginText.js';
import Banner from '../Banner.jsx';
import Screen from '../Screen.jsx';
import Text from '../Text.jsx';
import DecisionBar from './DecisionBar.jsx';
import LoginFacts from './LoginFacts.jsx';
import ReferencePanel from './ReferencePanel.jsx';
import SeveralWaitingBanner from './SeveralWaitingBanner.jsx';

// A longer name in large type would push the reference off a small screen.
const LONGEST_LARGE_NAME = 32;

export default function PendingRequest({ request, decision }) {
  const name = loginName(request);
  useFocusEffect(useCallback(() => beginReview(request.id), [request.id]));

  return (
    <Screen footer={<DecisionBar request={request} decision={decision} />}>
      <View>
        <Text
          mono
          variant={name.length > LONGEST_LARGE_NAME ? 'heading' : 'title'}
        >
          {name}
        </Text>
        <Text tone="muted">{loginWish(request)}</Text>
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
