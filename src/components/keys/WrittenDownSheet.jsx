import { useState } from 'react';
import Button from '../Button.jsx';
import ButtonPair from '../ButtonPair.jsx';
import Sheet from '../sheets/Sheet.jsx';
import KeyTester from './KeyTester.jsx';

/**
 * Calls `close(true)` when the user no longer needs the keys on screen. The
 * buttons scroll with the content, to leave the field room above the keyboard.
 */
export default function WrittenDownSheet({ title, close }) {
  const [isVerified, setIsVerified] = useState(false);
  return (
    <Sheet
      title={title}
      message="You won’t see them again. Test one to be sure that your copy works."
      onDismiss={close}
    >
      <KeyTester
        kind={isVerified ? 'outline' : 'solid'}
        onValid={() => setIsVerified(true)}
      />
      <ButtonPair>
        <Button kind="outline" title="Show keys" onPress={close} />
        <Button
          kind={isVerified ? 'solid' : 'outline'}
          title={isVerified ? 'Done' : 'Skip test'}
          onPress={() => close(true)}
        />
      </ButtonPair>
    </Sheet>
  );
}
