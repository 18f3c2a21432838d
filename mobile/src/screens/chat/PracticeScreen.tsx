import { MASCOT_NAME } from '@poppet/animation/content/mascot';
import { useEffect } from 'react';
import { ActionChip } from '../../components/chat/ActionChip';
import { ChatBody } from '../../components/chat/ChatBody';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { PracticeComposer } from '../../components/chat/practice/PracticeComposer';
import { usePracticeChat } from '../../components/chat/practice/usePracticeChat';
import { ChatScene } from '../../components/chat/scene/ChatScene';
import { Timeline } from '../../components/chat/timeline/Timeline';
import { TimelineMessage } from '../../components/chat/timeline/TimelineMessage';
import { useInputPanel } from '../../components/chat/useInputPanel';
import { Button } from '../../components/common/controls/Button';
import { Screen } from '../../components/common/layout/Screen';
import type { ScreenProps } from '../../routing/routes';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const {
    chat,
    player,
    events,
    handlers,
    addEvent,
    placeId,
    isNight,
    moodId,
    exportedClip,
    userCompanionId,
    partnerCompanionId,
  } = usePracticeChat();
  const inputPanel = useInputPanel();
  const sharedProps = { chat, inputPanel, placeId, moodId };
  const giftItemId = route.params?.giftItemId;

  useEffect(() => {
    if (giftItemId) addEvent({ type: 'gift_use', itemId: giftItemId });
  }, [addEvent, giftItemId]);

  return (
    <Screen>
      <ChatHeader partner={chat.partner} subtitle="Practice · nothing is sent">
        <Button
          label="Invite"
          accessibilityLabel="Invite a friend"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('Invite')}
        />
      </ChatHeader>
      <ChatScene
        {...sharedProps}
        player={player}
        isNight={isNight}
        exportedClip={exportedClip}
        userCompanionId={userCompanionId}
        partnerCompanionId={partnerCompanionId}
        onSendItem={addEvent}
      />
      <ChatBody {...sharedProps} onSendItem={addEvent}>
        {events.length > 0 ? (
          <Timeline events={events} chat={chat} handlers={handlers} />
        ) : (
          <TimelineMessage
            title={`Try it out on ${MASCOT_NAME}`}
            message="Type “hello” or “lol”, or tap the sparkles for all your actions, moods and places."
          >
            <ActionChip itemId="action_poke" label={`Poke ${MASCOT_NAME}`} onSendItem={addEvent} />
          </TimelineMessage>
        )}
        <PracticeComposer inputPanel={inputPanel} onSend={addEvent} />
      </ChatBody>
    </Screen>
  );
}
