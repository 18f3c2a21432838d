import { StyleSheet, View } from 'react-native';
import type { ItemContent } from '../../../state/composer/sendThunks';
import { useAppSelector } from '../../../state/hooks';
import { selectSendableItemIds } from '../../../state/ownership/dailyFreeSelectors';
import { spacing } from '../../../theme/tokens';
import { ActionChip } from '../ActionChip';
import { findNamedAction } from './findNamedAction';

interface ActionSuggestionProps {
  text: string;
  onChangeText: (text: string) => void;
  onSendItem: (content: ItemContent) => void;
}

export function ActionSuggestion({ text, onChangeText, onSendItem }: ActionSuggestionProps) {
  const match = findNamedAction(text, useAppSelector(selectSendableItemIds));
  if (!match) return null;

  return (
    <View style={styles.row}>
      <ActionChip
        itemId={match.action.id}
        label={`Act it out: ${match.action.name}`}
        onSendItem={content => {
          onSendItem(content);
          onChangeText(match.remainingText);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', paddingHorizontal: spacing.md, marginBottom: -spacing.xs },
});
