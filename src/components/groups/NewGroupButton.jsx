import { toast } from '../../utils/toasts.js';
import HeaderButton from '../HeaderButton.jsx';
import { createGroup } from './groupActions.js';

async function addGroup() {
  if (await createGroup()) {
    toast('Group created');
  }
}

export default function NewGroupButton() {
  return <HeaderButton title="New group" onPress={addGroup} />;
}
