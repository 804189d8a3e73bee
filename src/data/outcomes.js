export const OUTCOMES = {
  pending: { label: 'Waiting', icon: 'timer-sand', tone: 'primary' },
  approved: { label: 'Approved', icon: 'check-circle', tone: 'success' },
  denied: { label: 'Denied', icon: 'close-circle', tone: 'danger' },
  expired: { label: 'Expired', icon: 'clock-alert-outline', tone: 'warning' },
  autoApproved: { label: 'Auto-approved', icon: 'check-all', tone: 'success' },
  loggedOnly: { label: 'Logged only', icon: 'eye-outline', tone: 'muted' },
};

const WITHDRAWN = { label: 'Withdrawn', icon: 'undo-variant', tone: 'muted' };

export const outcomeOf = ({ status, endReason }) =>
  endReason === 'withdrawn' ? WITHDRAWN : OUTCOMES[status];

export const METHOD_LABELS = {
  push: 'Phone',
  offline: 'Offline code',
  emergency: 'Emergency key',
  permissive: 'Permissive mode',
  disabled: 'Disabled mode',
  unattended: 'Unattended key',
};
