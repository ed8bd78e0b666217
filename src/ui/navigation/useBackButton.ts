import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the tab is showing and `onBack` is defined. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      // react-native-web logs an error for any use of `BackHandler`.
      if (!onBack || Platform.OS === 'web') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
