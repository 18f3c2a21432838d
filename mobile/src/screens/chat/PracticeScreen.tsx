import { MASCOT_NAME } from '@poppet/animation/content/mascot';
import type { EventFields } from '@poppet/core';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ChatBody } from '../../components/chat/ChatBody';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { createFilter, type DrawerFilter } from '../../components/chat/drawer/drawerItems';
import { PracticeComposer } from '../../components/chat/practice/PracticeComposer';
import type { TourStep } from '../../components/chat/practice/practiceTour';
import { TourBar } from '../../components/chat/practice/TourBar';
import { usePracticeChat } from '../../components/chat/practice/usePracticeChat';
import { ChatScene } from '../../components/chat/scene/ChatScene';
import { Timeline } from '../../components/chat/timeline/Timeline';
import { TimelineMessage } from '../../components/chat/timeline/TimelineMessage';
import { useInputPanel } from '../../components/chat/useInputPanel';
import { Button } from '../../components/common/controls/Button';
import { Screen } from '../../components/common/layout/Screen';
import type { ScreenProps } from '../../routing/routes';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { chat, placeId, moodId, sceneProps, events, handlers, addEvent, tourIndex } =
    usePracticeChat();
  const { inputPanel, isDrawerOpen } = useInputPanel();
  const [drawerFilter, setDrawerFilter] = useState<DrawerFilter>();
  const sharedProps = { chat, inputPanel, placeId, moodId };
  const giftItemId = route.params?.giftItemId;

  useEffect(() => {
    if (giftItemId) addEvent({ type: 'gift_use', itemId: giftItemId });
  }, [addEvent, giftItemId]);

  function runCommand(command: TourStep['command']) {
    if (typeof command !== 'string') return addEvent(command);
    setDrawerFilter(createFilter(command));
    inputPanel.show('drawer');
  }

  /** A drawer that the tour opened closes again, because it covers the next step. */
  const sendFromDrawer = useLatestCallback((content: EventFields) => {
    if (drawerFilter) inputPanel.show('none');
    setDrawerFilter(undefined);
    addEvent(content);
  });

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
      <ChatScene {...sharedProps} {...sceneProps} onSendItem={addEvent} />
      <ChatBody
        {...sharedProps}
        isDrawerOpen={isDrawerOpen}
        requestedFilter={drawerFilter}
        onSendItem={sendFromDrawer}
      >
        {events.length > 0 ? (
          <Timeline events={events} chat={chat} handlers={handlers} />
        ) : (
          <TimelineMessage
            title={`Try it out on ${MASCOT_NAME}`}
            message={`${MASCOT_NAME} is a practice bot, and shows you around in a minute.`}
          />
        )}
        {!inputPanel.isTyping && <TourBar tourIndex={tourIndex} onCommand={runCommand} />}
        <PracticeComposer inputPanel={inputPanel} onSend={addEvent} />
      </ChatBody>
    </Screen>
  );
}
