import type { MuteOption } from '@poppet/core';
import { isSameDay } from 'date-fns/isSameDay';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useHasDoubleTapIntervalElapsed } from '../../hooks/useHasDoubleTapIntervalElapsed';
import { useToast } from '../../hooks/useToast';
import type { Chat } from '../../state/chats/chat';
import { selectInboxEntry } from '../../state/chats/chatSelectors';
import { chatSettingsChanged } from '../../state/chatSettings/chatSettingsChangesSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatClockTime } from '../../text/timeText';
import { Button } from '../common/controls/Button';
import { Row } from '../common/rows/Row';
import { RowCard } from '../common/rows/RowCard';
import { SheetMessage } from '../common/sheets/SheetMessage';

const DURATIONS: { mute: MuteOption; label: string; successText: string }[] = [
  { mute: 'hour', label: 'For 1 hour', successText: 'Muted for 1 hour' },
  { mute: 'eight_hours', label: 'For 8 hours', successText: 'Muted for 8 hours' },
  { mute: 'always', label: 'Always', successText: 'Muted until you unmute it' },
];

function describeMute(mutedUntil: number, currentTime: number): string {
  if (mutedUntil === Infinity) return 'Always muted';
  const dayText = isSameDay(mutedUntil, currentTime) ? '' : ' tomorrow';
  return `Muted until ${formatClockTime(mutedUntil)}${dayText}`;
}

interface MuteRowProps {
  conversationId: string;
  /** The caller then shows MuteDurations. */
  onChooseDuration: () => void;
  onClose: () => void;
}

/** The row of a menu that mutes a chat, or unmutes it. */
export function MuteRow({ conversationId, onChooseDuration, onClose }: MuteRowProps) {
  const dispatch = useAppDispatch();
  const currentTime = useCurrentTime();
  const mutedUntil = useAppSelector(
    state => selectInboxEntry(state, conversationId)?.mutedUntil ?? 0,
  );
  if (mutedUntil <= currentTime)
    return <Row isLink icon={BellOff} title="Mute" onPress={onChooseDuration} />;

  function unmuteChat() {
    dispatch(chatSettingsChanged({ conversationId, mute: 'off' }));
    onClose();
  }

  return (
    <Row
      icon={Bell}
      title="Unmute"
      subtitle={describeMute(mutedUntil, currentTime)}
      onPress={unmuteChat}
    />
  );
}

interface MuteDurationsProps {
  chat: Chat;
  onCancel: () => void;
  onClose: () => void;
}

export function MuteDurations({ chat, onCancel, onClose }: MuteDurationsProps) {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const acceptsPress = useHasDoubleTapIntervalElapsed();

  function muteChat({ mute, successText }: (typeof DURATIONS)[number]) {
    if (!acceptsPress) return;
    dispatch(chatSettingsChanged({ conversationId: chat.id, mute }));
    showSuccess(successText);
    onClose();
  }

  return (
    <SheetMessage
      title={`Mute ${chat.partner.displayName}`}
      message="Messages still arrive, without a notification. They won't be told."
    >
      <RowCard>
        {DURATIONS.map(duration => (
          <Row key={duration.mute} title={duration.label} onPress={() => muteChat(duration)} />
        ))}
      </RowCard>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </SheetMessage>
  );
}
