import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { cleanEmail } from '../../common/inputRules.js';
import usePreferencesStore from '../stores/usePreferencesStore.js';
import useSessionStore, {
  setServiceAddress,
} from '../stores/useSessionStore.js';
import {
  cleanServiceAddress,
  showServiceAddress,
} from '../utils/serviceAddress.js';
import useSubmit from './useSubmit.js';

/**
 * The first step of signing in, signing up or resetting a password.
 * `openTicket({email, password})` has a code mailed, which the `next` route takes.
 */
export default function useAccountForm({ openTicket, next, nextParams }) {
  const navigation = useNavigation();
  const typedBefore = useRoute().params;
  const form = useForm({
    defaultValues: {
      address: showServiceAddress(
        usePreferencesStore.getState().serviceAddress,
      ),
      email: useSessionStore.getState().account?.email ?? '',
      password: '',
      ...typedBefore,
    },
  });

  // A form that waits under another must not go on with the address before.
  useEffect(
    () =>
      usePreferencesStore.subscribe(({ serviceAddress }) =>
        form.setValue('address', showServiceAddress(serviceAddress)),
      ),
    [form],
  );

  const submission = useSubmit(async ({ address, password, ...typed }) => {
    const email = cleanEmail(typed.email);
    setServiceAddress(cleanServiceAddress(address));
    const ticket = await openTicket({ email, password });
    navigation.navigate(next, { ...nextParams, email, ticket });
  }, form);

  return { form, submission };
}
