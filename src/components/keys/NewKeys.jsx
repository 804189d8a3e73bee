import { useNavigation, usePreventRemove } from '@react-navigation/native';
import useInFront from '../../hooks/useInFront.js';
import useKeySetActivation from '../../hooks/useKeySetActivation.js';
import useSubmit from '../../hooks/useSubmit.js';
import useKeysStore from '../../stores/useKeysStore.js';
import { openSheet } from '../../stores/useSheetStore.js';
import Banner from '../Banner.jsx';
import Button from '../Button.jsx';
import Screen from '../Screen.jsx';
import confirm from '../sheets/confirm.jsx';
import Text from '../Text.jsx';
import KeyList from './KeyList.jsx';
import WrittenDownSheet from './WrittenDownSheet.jsx';

const askIfWritten = () =>
  openSheet(WrittenDownSheet, { title: 'Are all ten written down?' });

const askToLeaveUnconfirmed = () =>
  confirm({
    title: 'Leave before these keys are confirmed?',
    message:
      'They may not work, and you won’t see them again. Keep any older keys too, and test one of each when you are back online.',
    confirmTitle: 'Leave anyway',
    cancelTitle: 'Show keys',
    destructive: true,
  });

/** The one showing of a new set. */
export default function NewKeys({ set, onDone }) {
  const navigation = useNavigation();
  const inFront = useInFront();
  const { isActive, isStuck, error, activate } = useKeySetActivation(set.setId);
  const retry = useSubmit(activate);

  const leaving = useSubmit(async leave => {
    if (await (isActive ? askIfWritten() : askToLeaveUnconfirmed())) {
      useKeysStore.setState({ awaitsPaper: !isActive });
      leave();
    }
  });
  usePreventRemove(true, ({ data }) =>
    leaving.submit(() => navigation.dispatch(data.action)),
  );

  return (
    <Screen
      footer={
        <Button
          title="I have written them down"
          onPress={() => leaving.submit(onDone)}
        />
      }
    >
      <Text>
        <Text bold>You see these only once.</Text> Write them on paper, and keep
        it apart from this phone.
      </Text>
      {isStuck && (
        <Banner
          tone="danger"
          title="These keys are not confirmed yet"
          message={`Keep any older ones for now. ${
            error?.message ?? 'There is no connection.'
          }`}
          actions={[
            { title: 'Try again', busy: retry.busy, onPress: retry.submit },
          ]}
        />
      )}
      {/* Hidden from the app switcher, and so that the test is from paper. */}
      <KeyList keys={set.keys} hidden={!inFront || leaving.busy} />
    </Screen>
  );
}
