import useSubmit from '../../hooks/useSubmit.js';
import { refreshSubjects } from '../../stores/freshness.js';
import IconButton from '../IconButton.jsx';

export default function RefreshLogsButton() {
  const { submit, busy } = useSubmit(() => refreshSubjects('logins'));
  return (
    <IconButton
      icon="refresh"
      label="Refresh logs"
      disabled={busy}
      onPress={submit}
    />
  );
}
