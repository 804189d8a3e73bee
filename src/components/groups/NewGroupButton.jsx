import { toast } from '../../utils/toasts.js';
import Button from '../Button.jsx';
import { createGroup } from './groupActions.js';

async function addGroup() {
  if (await createGroup()) {
    toast('Group created');
  }
}

export default function NewGroupButton() {
  return <Button kind="plain" title="New group" onPress={addGroup} />;
}
