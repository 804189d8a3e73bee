import useKeysStore from '../../stores/useKeysStore.js';
import keysWarning from '../../utils/keysWarning.js';
import { dateAndTime } from '../../utils/times.js';
import Banner from '../Banner.jsx';
import Section from '../Section.jsx';
import ServerCoverage from '../ServerCoverage.jsx';
import confirm from '../sheets/confirm.jsx';
import SubmitButton from '../SubmitButton.jsx';
import KeyCount from './KeyCount.jsx';
import KeyTester from './KeyTester.jsx';

const REPLACE = {
  title: 'Replace your emergency keys?',
  message:
    'Have pen and paper ready. The keys that you have now stop working as soon as the new ones are shown.',
  confirmTitle: 'Replace keys',
  destructive: true,
};

export default function KeysOverview({ remote, generation }) {
  const warning = keysWarning(remote);

  async function replaceKeys() {
    if (await confirm(REPLACE)) {
      await generation.submit();
    }
  }

  return (
    <>
      {remote.stale && (
        <Banner
          icon="cloud-off-outline"
          message={`This count could not be checked. It is from ${dateAndTime(
            remote.loadedAt,
          )}.`}
        />
      )}
      <KeyCount {...remote.data} />
      {warning && <Banner title={warning.title} message={warning.message} />}
      <SubmitButton
        kind="outline"
        icon="autorenew"
        title="Generate new set"
        submission={{ ...generation, submit: replaceKeys }}
      />
      <Section
        icon="key-outline"
        title="Test a key"
        detail="Testing never uses a key up."
      >
        <KeyTester
          kind="outline"
          onValid={() => useKeysStore.setState({ awaitsPaper: false })}
        />
      </Section>
      <ServerCoverage
        whenAll="Every server holds this set."
        whenBehind="Until they sync, the servers below may hold your older keys instead. That only matters while they can’t reach the service."
      />
    </>
  );
}
