import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { REQUEST_LIFETIME_SEC } from '../../../common/limits.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useArmed from '../../hooks/useArmed.js';
import usePromptStore, {
  markWaitingAsKnown,
} from '../../stores/usePromptStore.js';
import useRequestsStore from '../../stores/useRequestsStore.js';
import useSheetStore from '../../stores/useSheetStore.js';
import { loginName, loginWish } from '../../utils/loginText.js';
import untrusted from '../../utils/untrusted.js';
import Badge from '../Badge.jsx';
import Button from '../Button.jsx';
import ButtonPair from '../ButtonPair.jsx';
import CountdownRing from '../CountdownRing.jsx';
import Sheet from '../sheets/Sheet.jsx';
import Text from '../Text.jsx';
import RequestBadges from './RequestBadges.jsx';

function RisenRequest({ request, onReview }) {
  const { colors } = useTheme();
  const armed = useArmed();
  const others = useRequestsStore(({ waiting }) => waiting.length - 1);
  useAnnouncement(`${loginName(request)} ${loginWish(request)}`);

  return (
    <View role="alertdialog" aria-label="New SSH login" style={styles.dock}>
      <Sheet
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
              {others > 0 && (
                <Badge
                  label={`${others} more waiting`}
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
      </Sheet>
    </View>
  );
}

/**
 * Raises a new request over any screen. It cannot approve, only lead to the
 * request. It is no Modal, so it blocks neither the screen nor a system picker.
 */
export default function IncomingRequest({ onReview }) {
  const { knownIds, reviewedId } = usePromptStore();
  const isCovered = useSheetStore(({ sheets }) => sheets.length > 0);
  const request = useRequestsStore(({ waiting }) =>
    waiting.find(({ id, quiet }) => !quiet && !knownIds.includes(id)),
  );
  if (!request || reviewedId || isCovered) {
    return null;
  }
  return (
    <RisenRequest key={request.id} request={request} onReview={onReview} />
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '80%',
  },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  lines: { flex: 1 },
});
