import type { ItemKind } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { SheetMessage } from '../../common/sheets/SheetMessage';

const TITLE = "It's yours!";
const MESSAGES: Record<ItemKind, string> = {
  action: 'Find it under Actions in every chat.',
  gift: "It's waiting in your Inventory.",
  mood: 'Find it under Moods in every chat.',
  place: 'Find it under Places in every chat.',
  closet: "It's in your Closet now.",
  pack: 'Pick one to start with.',
};

interface PurchaseSuccessProps {
  kind: ItemKind;
  /** False until the ownership listener reports the purchase, which can follow the reply. */
  isDelivered: boolean;
  nextStepLabel: string;
  onNextStep: () => void;
  onClose: () => void;
}

/** The buttons share the bottom row, so that a second tap on Confirm hits neither of them. */
export function PurchaseSuccess({
  kind,
  isDelivered,
  nextStepLabel,
  onNextStep,
  onClose,
}: PurchaseSuccessProps) {
  useAnnouncement(TITLE);

  return (
    <SheetMessage title={TITLE} message={MESSAGES[kind]}>
      <View style={styles.buttons}>
        <Button label="Done" variant="secondary" onPress={onClose} />
        <Button
          label={nextStepLabel}
          isBusy={!isDelivered}
          onPress={onNextStep}
          style={styles.nextStep}
        />
      </View>
    </SheetMessage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  nextStep: { flex: 1 },
});
