import { useTheme } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { may } from '../../../common/permissions.js';
import { MODE_TERMS, optionsFrom } from '../../data/groupTerms.js';
import useSubmit from '../../hooks/useSubmit.js';
import Choice from '../Choice.jsx';
import Section from '../Section.jsx';
import { setMode } from './groupActions.js';

const MODES = optionsFrom(MODE_TERMS);

/** The mark moves only once the service has the new mode. */
export default function ModeSection({ group }) {
  const { colors } = useTheme();
  const change = useSubmit(mode => setMode(group, mode));
  const isAllowed = may(group.role, 'setPolicy');
  return (
    <Section
      icon="shield-half-full"
      title="Mode"
      detail={!isAllowed && 'Only the owner and managers can change it.'}
      action={
        change.busy && (
          <ActivityIndicator aria-label="Saving" color={colors.primary} />
        )
      }
    >
      <Choice
        label="Mode"
        options={MODES}
        value={group.mode}
        onChange={change.submit}
        disabled={!isAllowed}
      />
    </Section>
  );
}
