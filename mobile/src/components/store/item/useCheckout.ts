import { getErrorCode, type CatalogItem } from '@poppet/core';
import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { selectIsOnline } from '../../../state/session/sessionSlice';
import { ERROR_TEXT } from '../../../text/errorText';

type CheckoutStep =
  | { name: 'offer' | 'insufficientCoins' | 'purchased' }
  /** The balance can drop before the server replies, so `remainingCoins` is computed once. */
  | { name: 'confirmation'; remainingCoins: number };

export function useCheckout(item: CatalogItem, purchaseItem: (itemId: string) => Promise<void>) {
  const { hapticsService } = useServices();
  const { showError, showErrorText } = useToast();
  const balance = useAppSelector(selectCoinBalance);
  const isOnline = useAppSelector(selectIsOnline);
  const [step, setStep] = useState<CheckoutStep>({ name: 'offer' });

  const purchaseTask = useTask(
    async () => {
      await purchaseItem(item.id);
      hapticsService.playHaptic('success');
      setStep({ name: 'purchased' });
    },
    error => {
      const errorCode = getErrorCode(error);
      hapticsService.playHaptic('error');
      showError(error);
      // Another device changed the account. After any other failure, Confirm retries.
      if (errorCode === 'insufficient_coins' || errorCode === 'item_already_owned') showOffer();
    },
  );

  function showOffer() {
    setStep({ name: 'offer' });
  }

  function startPurchase() {
    if (isOnline && balance >= item.price) {
      setStep({ name: 'confirmation', remainingCoins: balance - item.price });
      return;
    }
    hapticsService.playHaptic('error');
    if (isOnline) setStep({ name: 'insufficientCoins' });
    else showErrorText(ERROR_TEXT.offline);
  }

  // A reward can arrive while the sheet says that coins are missing.
  if (step.name === 'insufficientCoins' && balance >= item.price) showOffer();

  return {
    step,
    showOffer,
    startPurchase,
    confirmPurchase: purchaseTask.run,
    isPurchasing: purchaseTask.isRunning,
  };
}
