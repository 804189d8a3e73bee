import { formatDistanceStrict } from 'date-fns';
import useClockStore from '../../stores/useClockStore.js';
import Banner from '../Banner.jsx';

const WORTH_A_WORD_MS = 5_000;

/** The last known offset is wrong if the clock was set since, so it can be dropped. */
export default function ClockNote({ isCorrected, onChange }) {
  const offsetMs = useClockStore(clock => clock.offsetMs);
  if (Math.abs(offsetMs) < WORTH_A_WORD_MS) {
    return null;
  }
  const gap = `${formatDistanceStrict(0, offsetMs)} ${
    offsetMs > 0 ? 'slow' : 'fast'
  }`;
  return (
    <Banner
      tone="primary"
      icon="clock-alert-outline"
      title={`This phone’s clock was ${gap}`}
      message={
        isCorrected
          ? 'The response allows for that. Have you set the clock since?'
          : 'The response follows the clock as it is now.'
      }
      actions={[
        {
          title: isCorrected ? 'Use the clock as it is' : 'Allow for it again',
          onPress: () => onChange(!isCorrected),
        },
      ]}
    />
  );
}
