import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../state/chats/chat';
import { Header } from '../common/layout/Header';
import { Sheet } from '../common/sheets/Sheet';
import { LoadBoundary } from '../common/states/LoadBoundary';
import { RowsSkeleton } from '../common/states/RowsSkeleton';
import { ChatPickerList } from './ChatPickerList';

const TITLE = 'Choose a chat';
const PREFERRED_HEIGHT = 420;

interface ChatPickerSheetProps {
  isOpen: boolean;
  onSelect: (chat: Chat) => void;
  onClose: () => void;
}

export function ChatPickerSheet({ isOpen, onSelect, onClose }: ChatPickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={TITLE} isScrollable={false}>
      <View style={styles.content}>
        <Header title={TITLE} titleVariant="heading" />
        <LoadBoundary
          source="conversations"
          skeleton={<RowsSkeleton rowCount={5} />}
          errorTitle="Couldn't load your chats"
        >
          <ChatPickerList onSelect={onSelect} />
        </LoadBoundary>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { height: PREFERRED_HEIGHT, flexShrink: 1 },
});
