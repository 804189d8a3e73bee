import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import usePreferencesStore from '../../stores/usePreferencesStore.js';
import {
  serviceAddressProblem,
  showServiceAddress,
} from '../../utils/serviceAddress.js';
import Button from '../Button.jsx';
import Field from '../Field.jsx';
import Row from '../Row.jsx';

/** A field the first time; once an address is saved, a row with a Change button. */
export default function ServiceAddressField({ form }) {
  const address = useWatch({ control: form.control, name: 'address' });
  const savedAddress = usePreferencesStore(state => state.serviceAddress);
  const [isChanging, setChanging] = useState(false);
  const [wasKnown] = useState(
    savedAddress !== '' && address === showServiceAddress(savedAddress),
  );

  if (wasKnown && !isChanging) {
    return (
      <Row
        title={address}
        detail="Service address"
        control={
          <Button
            kind="plain"
            title="Change"
            label="Change the service address"
            onPress={() => setChanging(true)}
          />
        }
      />
    );
  }
  return (
    <Field
      control={form.control}
      name="address"
      label="Service address"
      hint="Where your team runs it, like shellnod.example.com."
      problem={serviceAddressProblem}
      autoFocus={isChanging}
      inputMode="url"
      returnKeyType="next"
      onSubmitEditing={() => form.setFocus('email')}
    />
  );
}
