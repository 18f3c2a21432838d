import { useAppSelector } from '../../../state/hooks';
import { selectOwnedItemIds } from '../../../state/ownership/ownershipSelectors';
import { ActionChip } from '../ActionChip';
import { findAnswer } from './findAnswer';
import type { EventViewProps } from './eventViewProps';

export function AnswerButton({ event, handlers }: EventViewProps) {
  const answer = findAnswer(event.itemId, useAppSelector(selectOwnedItemIds));
  if (!answer) return null;

  return (
    <ActionChip
      itemId={answer.id}
      label={answer.answerLabel ?? `Reply: ${answer.name}`}
      onSendItem={handlers.onSendItem}
    />
  );
}
