import { useTheme } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { REQUEST_LIFETIME_SEC } from '../../../common/limits.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useArmed from '../../hooks/useArmed.js';
import useBackButton from '../../hooks/useBackButton.js';
import usePromptStore, {
  markWaitingAsKnown,
} from '../../stores/usePromptStore.js';
import useRequestsStore from '../../stores/useRequestsStore.js';
import { isInFront } from '../../utils/appState.js';
import { loginName, loginWish } from '../../utils/loginText.js';
import untrusted from '../../utils/untrusted.js';
import Badge from '../Badge.jsx';
import Button from '../Button.jsx';
import ButtonPair from '../ButtonPair.jsx';
import CountdownRing from '../CountdownRing.jsx';
import BottomPanel from '../sheets/BottomPanel.jsx';
import Text from '../Text.jsx';
import RequestBadges from './RequestBadges.jsx';

function RequestPrompt({ request, onReview }) {
  const { colors } = useTheme();
  const armed = useArmed();
  const otherCount = useRequestsStore(({ waiting }) => waiting.length - 1);
  useAnnouncement(`${loginName(request)} ${loginWish(request)}`);
  useBackButton(markWaitingAsKnown);

  // The system notification is silent while the app is in the foreground.
  useEffect(() => {
    if (isInFront()) {
      Vibration.vibrate();
    }
  }, []);

  return (
    <View
      role="alertdialog"
      aria-label="New SSH login"
      style={styles.container}
    >
      <BottomPanel
        style={{
          boxShadow: `0 0 32px -8px ${colors.scrim}, 0 0 0 1px ${colors.border}`,
        }}
        footer={
          <ButtonPair>
            <Button
              kind="outline"
              title="Later"
              disabled={!armed}
              onPress={markWaitingAsKnown}
            />
            <Button
              title="Review"
              disabled={!armed}
              onPress={() => onReview(request.id)}
            />
          </ButtonPair>
        }
      >
        <View style={styles.summary}>
          <View style={styles.lines}>
            <Text variant="heading">Is this you?</Text>
            <RequestBadges request={request}>
              {otherCount > 0 && (
                <Badge
                  label={`${otherCount} more waiting`}
                  icon="layers-outline"
                  tone="warning"
                />
              )}
            </RequestBadges>
          </View>
          <CountdownRing
            expiresAt={request.expiresAt}
            durationSec={REQUEST_LIFETIME_SEC}
          />
        </View>
        <Text>
          <Text mono bold>
            {loginName(request)}
          </Text>{' '}
          {loginWish(request)} from{' '}
          <Text mono>{untrusted(request.sourceIp)}</Text>
        </Text>
      </BottomPanel>
    </View>
  );
}

/**
 * A non-modal prompt for a new request, shown over any screen or sheet. It
 * cannot approve: it only calls `onReview` with the request's id.
 */
export default function IncomingRequest({ onReview }) {
  const { knownIds, reviewedId } = usePromptStore();
  const request = useRequestsStore(({ waiting }) =>
    waiting.find(({ id, quiet }) => !quiet && !knownIds.includes(id)),
  );
  if (!request || reviewedId) {
    return null;
  }
  return (
    <RequestPrompt key={request.id} request={request} onReview={onReview} />
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '80%',
  },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  lines: { flex: 1 },
});
