import { useIsFocused } from '@react-navigation/native';
import useArmed from '../../hooks/useArmed.js';
import useConnectionStore from '../../stores/useConnectionStore.js';
import useSheetStore from '../../stores/useSheetStore.js';
import Banner from '../Banner.jsx';
import Button from '../Button.jsx';
import ButtonPair from '../ButtonPair.jsx';
import OfflineBanner from '../OfflineBanner.jsx';
import SlowNote from '../SlowNote.jsx';

const UNANSWERED = 'Your answer may not have arrived. Try again.';

/** Messages stack above the two buttons, so that those never move. */
export default function DecisionBar({ request, decision }) {
  const { submit, choice, busy, slow, error } = decision;
  const offline = useConnectionStore(connection => connection.offline);
  const isCovered = useSheetStore(({ sheets }) => sheets.length > 0);
  const armed = useArmed(useIsFocused() && !offline && !isCovered);

  const making = mine => ({
    busy: busy && choice === mine,
    disabled: busy ? choice !== mine : !armed,
    onPress: () => submit(mine),
  });

  return (
    <>
      {slow && <SlowNote />}
      {error && (
        <Banner
          tone="danger"
          message={error.code === 'offline' ? UNANSWERED : error.message}
        />
      )}
      <OfflineBanner serverId={request.serverId} />
      <ButtonPair>
        <Button title="Deny" tone="danger" icon="close" {...making('deny')} />
        <Button
          title="Approve"
          tone="success"
          icon="check"
          {...making('approve')}
        />
      </ButtonPair>
    </>
  );
}
