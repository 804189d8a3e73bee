import { may } from '../../../common/permissions.js';
import { MODE_TERMS, optionsFrom } from '../../data/groupTerms.js';
import useSubmit from '../../hooks/useSubmit.js';
import Choice from '../Choice.jsx';
import Row from '../Row.jsx';
import Section from '../Section.jsx';
import Spinner from '../Spinner.jsx';
import { setMode } from './groupActions.js';

const MODES = optionsFrom(MODE_TERMS);

/** The selection changes only after the service has saved the new mode. */
export default function ModeSection({ group }) {
  const change = useSubmit(mode => setMode(group, mode));
  const isEditable = may(group.role, 'setPolicy');
  const { icon, label, detail } = MODE_TERMS[group.mode];
  return (
    <Section
      icon="shield-half-full"
      title="Mode"
      detail={!isEditable && 'Only the owner and managers can change it.'}
      action={change.busy && <Spinner label="Saving" />}
    >
      {isEditable ? (
        <Choice
          label="Mode"
          options={MODES}
          value={group.mode}
          onChange={change.submit}
        />
      ) : (
        <Row icon={icon} title={label} detail={detail} />
      )}
    </Section>
  );
}
