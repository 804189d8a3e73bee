import { MODE_TERMS } from '../../data/groupTerms.js';
import Badge from '../Badge.jsx';

export default function ModeBadge({ mode }) {
  return <Badge {...MODE_TERMS[mode]} />;
}
