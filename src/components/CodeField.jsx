import { Platform, StyleSheet } from 'react-native';
import { codeProblem } from '../../common/codes.js';
import Field from './Field.jsx';

const KEYPADS = {
  digits: { keyboardType: 'number-pad' },
  characters: {
    autoCapitalize: 'characters',
    // Latin letters in any language, and nothing learnt from what is typed.
    keyboardType: Platform.select({
      ios: 'ascii-capable',
      android: 'visible-password',
    }),
  },
};

/** A field for one `kind` of code from common/codes.js. */
export default function CodeField({ kind, ...props }) {
  return (
    <Field
      mono
      autoComplete="off"
      spellCheck={false}
      returnKeyType="done"
      problem={typed => codeProblem(kind, typed)}
      maxFontSizeMultiplier={1.4}
      style={styles.code}
      {...KEYPADS[kind.unit]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 52, fontSize: 22, letterSpacing: 1 },
});
