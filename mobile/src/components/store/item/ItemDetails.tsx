import { listContainedItems, type Avatar, type CatalogItem } from '@poppet/core';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectHasItem } from '../../../state/ownership/ownershipSelectors';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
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
  onAddNote: () => void;
  onClose: () => void;
}

export function ItemDetails({ item, avatar, getNextStep, onAddNote, onClose }: ItemDetailsProps) {
  const { step, ...checkout } = useCheckout(item);
  const [previewedItem, setPreviewedItem] = useState(listContainedItems(item)[0] ?? item);
  const hasPreviewedItem = useAppSelector(state => selectHasItem(state, previewedItem));
  const nextStep = getNextStep(previewedItem);
  const canAddNote = nextStep.acceptsNote && hasPreviewedItem && step.name !== 'confirmation';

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
      <View>
        <ItemPreview
          item={previewedItem}
          avatar={avatar}
          isCelebrating={step.name === 'purchased'}
          reservedHeight={item.kind === 'pack' ? PACK_CONTROLS_HEIGHT : ITEM_CONTROLS_HEIGHT}
        />
        {canAddNote && (
          <Button
            label="Add a note"
            icon={PenLine}
            variant="light"
            size="compact"
            onPress={onAddNote}
            style={styles.noteButton}
          />
        )}
      </View>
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

const styles = StyleSheet.create({
  noteButton: { position: 'absolute', top: spacing.lg, right: spacing.xxl },
});
