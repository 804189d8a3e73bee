import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

function show(type, text, visibilityTime) {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = text => show('success', text, 2_500);

export const toastError = text => show('error', text, 6_000);

/** Runs an action that has no form, and resolves to whether it worked. */
export async function attempt(action, successText) {
  try {
    await action();
  } catch (error) {
    if (!error.silent) {
      toastError(error.message);
    }
    return false;
  }
  if (successText) {
    toast(successText);
  }
  return true;
}
