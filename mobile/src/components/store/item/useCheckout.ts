import { getErrorCode, type CatalogItem, type ErrorCode } from '@poppet/core';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectIsPurchaseApplied,
  selectPurchasePrice,
} from '../../../state/ownership/ownershipSelectors';
import type { PurchaseRequest } from '../../../state/ownership/purchaseRequestsSlice';
import { preparePurchase, purchaseItem } from '../../../state/ownership/purchaseThunks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { selectIsOnline } from '../../../state/session/sessionSlice';
import { ERROR_TEXT } from '../../../text/errorText';

type CheckoutStep = { errorCode?: ErrorCode } & (
  | { name: 'offer' | 'insufficientCoins' | 'purchased' }
  // The balance and the price can drop before the server replies, so the amounts are computed once.
  // Every Confirm of one confirmation sends the same `request`, so a retry is not charged again.
  | { name: 'confirmation'; price: number; remainingCoins: number; request: PurchaseRequest }
);

/** Another device changed the account, so a retry would fail in the same way. */
const REFUSAL_CODES: ErrorCode[] = ['insufficient_coins', 'item_already_owned'];

export function useCheckout(item: CatalogItem) {
  const dispatch = useAppDispatch();
  const { hapticsService } = useServices();
  const { showSuccess, showError } = useToast();
  const price = useAppSelector(state => selectPurchasePrice(state, item));
  const balance = useAppSelector(selectCoinBalance);
  const isOnline = useAppSelector(selectIsOnline);
  const [step, setStep] = useState<CheckoutStep>({ name: 'offer' });
  const isCharged = useAppSelector(
    state => step.name === 'confirmation' && selectIsPurchaseApplied(state, step.request.requestId),
  );
  const showOffer = () => setStep({ name: 'offer' });
  // The user can close the sheet before the server replies. A toast then reports the result.
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const purchaseTask = useTask(
    async () => {
      if (step.name !== 'confirmation') return;
      setStep({ ...step, errorCode: undefined });
      await dispatch(purchaseItem(step.request));
      hapticsService.playHaptic('success');
      if (isMounted.current) setStep({ name: 'purchased' });
      else showSuccess(`You bought ${item.name}`);
    },
    error => {
      const errorCode = getErrorCode(error);
      hapticsService.playHaptic('error');
      if (!isMounted.current) showError(error);
      else if (REFUSAL_CODES.includes(errorCode)) setStep({ name: 'offer', errorCode });
      else setStep({ ...step, errorCode });
    },
  );

  function startPurchase() {
    if (isOnline && balance >= price) {
      const request = dispatch(preparePurchase(item.id));
      setStep({ name: 'confirmation', price, remainingCoins: balance - price, request });
      return;
    }
    hapticsService.playHaptic('error');
    setStep(isOnline ? { name: 'insufficientCoins' } : { name: 'offer', errorCode: 'offline' });
  }

  // A reward can arrive while the sheet says that coins are missing.
  if (step.name === 'insufficientCoins' && balance >= price) showOffer();
  // A request that timed out can still be charged while the sheet offers a retry.
  if (isCharged && !purchaseTask.isRunning) setStep({ name: 'purchased' });

  return {
    step,
    errorText: step.errorCode && ERROR_TEXT[step.errorCode],
    isPurchasing: purchaseTask.isRunning,
    showOffer,
    startPurchase,
    confirmPurchase: purchaseTask.run,
  };
}
