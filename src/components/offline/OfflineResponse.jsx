import { StyleSheet, View } from 'react-native';
import { OFFLINE_RESPONSE, showCode } from '../../../common/codes.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useOfflineResponse from '../../hooks/useOfflineResponse.js';
import CopyableCode from '../CopyableCode.jsx';
import CountdownRing from '../CountdownRing.jsx';
import Text from '../Text.jsx';

const show = response => showCode(OFFLINE_RESPONSE, response);

export default function OfflineResponse({ question }) {
  const { response, previous, expiresAt } = useOfflineResponse(question);
  useAnnouncement(`Response ${[...response].join(' ')}`);
  return (
    <View style={styles.response}>
      <CopyableCode
        label="Response"
        code={show(response)}
        copyText={response}
      />
      <View style={styles.countdown}>
        <CountdownRing expiresAt={expiresAt} durationSec={question.windowSec} />
        <Text variant="detail" style={styles.advice}>
          {previous ? (
            <>
              Halfway through typing? The one before still works:{' '}
              <Text variant="detail" tone="text" mono bold>
                {show(previous).replace(' ', '\u00a0')}
              </Text>
            </>
          ) : (
            'Type it at the server’s prompt and press Enter. It works once.'
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  response: { gap: 12 },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  advice: { flex: 1 },
});
