import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Handles Android's Back button while `isEnabled`. Only the last enabled handler runs. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useLatestCallback(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
}
