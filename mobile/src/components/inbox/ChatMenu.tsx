import type { ChatSettings } from '@poppet/core';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { chatSettingsChanged } from '../../state/chatSettings/chatSettingsChangesSlice';
import { deleteChatForUser } from '../../state/composer/deleteChat';
import { useAppDispatch } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { ConfirmButtons } from '../common/controls/ConfirmButtons';
import { MenuGroup } from '../common/rows/MenuGroup';
import { PersonRow } from '../common/rows/PersonRow';
import { Row } from '../common/rows/Row';
import { SheetMessage } from '../common/sheets/SheetMessage';
import { MuteDurations, MuteRow } from '../friends/MuteRows';

/** The content of the sheet that a long press on a chat opens. */
export function ChatMenu({ entry, onClose }: { entry: InboxEntry; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const [step, setStep] = useState<'menu' | 'mute' | 'delete'>('menu');
  const showMenu = () => setStep('menu');
  const { chat, isPinned, isArchived } = entry;
  const deleteTask = useTask(() => dispatch(deleteChatForUser(chat.id)));

  function changeSettings(settings: ChatSettings) {
    dispatch(chatSettingsChanged({ conversationId: chat.id, ...settings }));
    onClose();
  }

  function toggleArchived() {
    changeSettings({ isArchived: !isArchived, isPinned: false });
    showSuccess(isArchived ? 'Moved to Chats' : 'Moved to Archived');
  }

  function deleteChat() {
    deleteTask.run();
    showSuccess('Chat deleted');
    onClose();
  }

  if (step === 'mute') return <MuteDurations chat={chat} onCancel={showMenu} onClose={onClose} />;
  if (step === 'delete') {
    const isPartnerDeleted = chat.closedReason === 'account_deleted';
    const partnerText = isPartnerDeleted
      ? ''
      : ` ${chat.partner.displayName} keeps them and isn't told.`;
    return (
      <SheetMessage
        illustration={<AvatarHead avatar={chat.partner.avatar} size={76} />}
        title="Delete this chat for you?"
        message={`Its messages and photos disappear for you, for good.${partnerText}`}
      >
        <ConfirmButtons
          confirmLabel="Delete for me"
          isDestructive
          onConfirm={deleteChat}
          onCancel={showMenu}
        />
      </SheetMessage>
    );
  }

  return (
    <View style={styles.container}>
      <PersonRow profile={chat.partner} />
      <MenuGroup>
        {!isArchived && (
          <Row
            icon={isPinned ? PinOff : Pin}
            title={isPinned ? 'Unpin' : 'Pin'}
            onPress={() => changeSettings({ isPinned: !isPinned })}
          />
        )}
        {chat.status === 'active' && (
          <MuteRow
            conversationId={chat.id}
            onChooseDuration={() => setStep('mute')}
            onClose={onClose}
          />
        )}
        <Row
          icon={isArchived ? ArchiveRestore : Archive}
          title={isArchived ? 'Unarchive' : 'Archive'}
          onPress={toggleArchived}
        />
        <Row icon={Trash} title="Delete for me" isDestructive onPress={() => setStep('delete')} />
      </MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
});
