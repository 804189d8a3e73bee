import Badge from '../Badge.jsx';

/** Marks an address that was never approved before in its group. */
export default function NewAddressBadge() {
  return <Badge label="New address" icon="alert-outline" tone="warning" />;
}
