import { useAppSelector } from '../../../state/hooks';
import { selectSendableItemIds } from '../../../state/ownership/dailyFreeSelectors';
import { ActionChip } from '../ActionChip';
import type { EventViewProps } from './eventViewProps';
import { findAnswer } from './findAnswer';

export function AnswerButton({ event, handlers }: EventViewProps) {
  const answer = findAnswer(event.itemId, useAppSelector(selectSendableItemIds));
  if (!answer) return null;

  return (
    <ActionChip
      itemId={answer.id}
      label={answer.answerLabel ?? `Reply: ${answer.name}`}
      onSendItem={handlers.onSendItem}
    />
  );
}
