import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes a screen once what it shows is removed, on this phone or another. */
export default function useLeaveWhenGone(isGone) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isGone) {
        navigation.goBack();
      }
    }, [isGone, navigation]),
  );
}
