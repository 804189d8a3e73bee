import { TRUST_LIFETIME_SEC } from '../../common/limits.js';

const TRUST_HOURS = TRUST_LIFETIME_SEC / 3600;

export const MODE_TERMS = {
  strict: {
    label: 'Strict',
    detail: 'Every login needs approval.',
    icon: 'shield-lock-outline',
    tone: 'primary',
  },
  permissive: {
    label: 'Permissive',
    detail: `An approved address is let in again until it stays away for ${TRUST_HOURS} hours.`,
    icon: 'clock-check-outline',
    tone: 'primary',
  },
  disabled: {
    label: 'Disabled',
    detail: 'Nobody is asked. Logins are only logged.',
    icon: 'shield-off-outline',
    tone: 'warning',
  },
};

export const ROLE_TERMS = {
  owner: { label: 'Owner' },
  member: { label: 'Member', detail: 'Approves logins and reads the logs.' },
  manager: {
    label: 'Manager',
    detail: 'Also sets the mode and the offline window.',
  },
};

export const optionsFrom = (terms, values = Object.keys(terms)) =>
  values.map(value => ({ value, ...terms[value] }));
