import { listContainedItems, type Avatar, type CatalogItem } from '@poppet/core';
import { useState } from 'react';
import { useAppSelector } from '../../../state/hooks';
import { selectHasItem } from '../../../state/ownership/ownershipSelectors';
import { ConfirmButtons } from '../../common/controls/ConfirmButtons';
import { FormError } from '../../common/forms/FormError';
import { SheetMessage } from '../../common/sheets/SheetMessage';
import { formatCoins } from '../coins/coinText';
import { InsufficientCoins } from './InsufficientCoins';
import { ItemHeader } from './ItemHeader';
import { ItemOffer } from './ItemOffer';
import { ItemPreview } from './ItemPreview';
import { PackContents } from './PackContents';
import { PurchaseSuccess } from './PurchaseSuccess';
import { useCheckout } from './useCheckout';
import type { NextStep } from './useNextStep';

/** The status bar and everything in the sheet but the preview. */
const ITEM_CONTROLS_HEIGHT = 350;
const PACK_CONTROLS_HEIGHT = 410;

interface ItemDetailsProps {
  item: CatalogItem;
  avatar: Avatar;
  getNextStep: (item: CatalogItem) => NextStep;
  onClose: () => void;
}

export function ItemDetails({ item, avatar, getNextStep, onClose }: ItemDetailsProps) {
  const { step, ...checkout } = useCheckout(item);
  const [previewedItem, setPreviewedItem] = useState(listContainedItems(item)[0] ?? item);
  const hasPreviewedItem = useAppSelector(state => selectHasItem(state, previewedItem));
  const nextStep = getNextStep(previewedItem);

  function runNextStep() {
    onClose();
    nextStep.run();
  }

  if (step.name === 'insufficientCoins') {
    return <InsufficientCoins item={item} avatar={avatar} onClose={onClose} />;
  }

  return (
    <>
      <ItemHeader item={item} />
      <ItemPreview
        item={previewedItem}
        avatar={avatar}
        isCelebrating={step.name === 'purchased'}
        reservedHeight={item.kind === 'pack' ? PACK_CONTROLS_HEIGHT : ITEM_CONTROLS_HEIGHT}
      />
      {item.kind === 'pack' && step.name !== 'confirmation' && (
        <PackContents
          pack={item}
          avatar={avatar}
          selectedItem={previewedItem}
          onSelect={setPreviewedItem}
        />
      )}
      {step.name === 'offer' && (
        <ItemOffer
          item={item}
          nextStepLabel={nextStep.label}
          errorText={checkout.errorText}
          onBuy={checkout.startPurchase}
          onNextStep={runNextStep}
        />
      )}
      {step.name === 'confirmation' && (
        <SheetMessage
          title={`Buy for ${step.price} coins?`}
          message={`You'll have ${formatCoins(step.remainingCoins)} left.`}
        >
          <FormError text={checkout.errorText} />
          <ConfirmButtons
            confirmLabel="Confirm"
            isBusy={checkout.isPurchasing}
            onConfirm={checkout.confirmPurchase}
            onCancel={checkout.showOffer}
          />
        </SheetMessage>
      )}
      {step.name === 'purchased' && (
        <PurchaseSuccess
          kind={item.kind}
          isDelivered={hasPreviewedItem}
          nextStepLabel={nextStep.label}
          onNextStep={runNextStep}
          onClose={onClose}
        />
      )}
    </>
  );
}
