import { useState } from 'react';
import Button from '../Button.jsx';
import ButtonPair from '../ButtonPair.jsx';
import Sheet from '../sheets/Sheet.jsx';
import KeyTester from './KeyTester.jsx';

/** Closes with true when the user is done with the keys on screen. */
export default function WrittenDownSheet({ title, close }) {
  const [passed, setPassed] = useState(false);
  const finish = () => close(true);
  return (
    <Sheet
      title={title}
      message="You won’t see them again. Test one to be sure that your copy works."
      footer={
        <ButtonPair>
          <Button kind="outline" title="Show keys" onPress={close} />
          {passed ? (
            <Button title="Done" onPress={finish} />
          ) : (
            <Button kind="outline" title="Skip test" onPress={finish} />
          )}
        </ButtonPair>
      }
    >
      <KeyTester
        kind={passed ? 'outline' : 'solid'}
        onValid={() => setPassed(true)}
      />
    </Sheet>
  );
}
