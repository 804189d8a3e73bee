import { StyleSheet, View } from 'react-native';
import { ENROLLMENT_CODE, showCode } from '../../../common/codes.js';
import { ENROLLMENT_CODE_LIFETIME_SEC } from '../../../common/limits.js';
import useSecondsLeft from '../../hooks/useSecondsLeft.js';
import Banner from '../Banner.jsx';
import CopyableCode from '../CopyableCode.jsx';
import CountdownRing from '../CountdownRing.jsx';
import SubmitButton from '../SubmitButton.jsx';
import Text from '../Text.jsx';

/** A code and its countdown. Once that ends, `renewal` gets another. */
export default function EnrollmentCode({ code, expiresAt, renewal }) {
  if (useSecondsLeft(expiresAt) === 0) {
    return (
      <>
        <Banner
          icon="clock-alert-outline"
          message="The code expired before a server used it."
        />
        <SubmitButton title="Get a new code" submission={renewal} />
      </>
    );
  }
  return (
    <>
      <CopyableCode
        label="Enrollment code"
        code={showCode(ENROLLMENT_CODE, code)}
      />
      <View style={styles.waiting}>
        <CountdownRing
          expiresAt={expiresAt}
          durationSec={ENROLLMENT_CODE_LIFETIME_SEC}
        />
        <View style={styles.lines}>
          <Text bold>Waiting for the server</Text>
          <Text variant="detail">
            The code works once. The server will appear here by itself.
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1 },
});
