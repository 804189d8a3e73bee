import { Keyboard } from 'react-native';
import createStore from './createStore.js';

/** The open sheets. Only the last one shows. */
const useSheetStore = createStore({}, () => ({ sheets: [] }));

let lastKey = 0;

/** Shows `<Content {...props} close />`, and resolves to what `close` is given. */
export function openSheet(Content, props) {
  // A field that the sheet covers must not keep the focus.
  Keyboard.dismiss();
  return new Promise(resolve => {
    const key = ++lastKey;
    function close(result) {
      useSheetStore.setState(({ sheets }) => ({
        sheets: sheets.filter(sheet => sheet.key !== key),
      }));
      resolve(result);
    }
    useSheetStore.setState(({ sheets }) => ({
      sheets: [...sheets, { key, Content, props, close }],
    }));
  });
}

export const dismissSheets = () =>
  useSheetStore.getState().sheets.forEach(sheet => sheet.close());

export default useSheetStore;
