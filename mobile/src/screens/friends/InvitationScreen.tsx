import type { InvitePreview } from '@poppet/core';
import { Button } from '../../components/common/controls/Button';
import { Invitation, type InvitationContent } from '../../components/invite/Invitation';
import { useTask } from '../../hooks/useTask';
import { createOpenChatAction } from '../../routing/openChatAction';
import type { ScreenProps } from '../../routing/routes';
import { useAcceptInviteMutation } from '../../state/sharing/sharingRequests';

export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>) {
  const { code } = route.params;
  const [acceptInvite, { data: result, originalArgs }] = useAcceptInviteMutation();
  const isRequested = result?.status === 'pending' && originalArgs?.code === code;

  const acceptTask = useTask(async () => {
    const response = await acceptInvite({ code }).unwrap();
    if (response.status !== 'accepted' || !navigation.isFocused()) return;
    // The last route is this screen, which the chat replaces.
    navigation.dispatch(({ routes }) =>
      createOpenChatAction(routes.slice(0, -1), response.conversationId),
    );
  });

  function getContent({ displayName, relation }: InvitePreview): InvitationContent {
    const doneButton = <Button label="Done" onPress={navigation.goBack} />;
    const renderAcceptButtons = (label: string) => (
      <>
        <Button label={label} isBusy={acceptTask.isRunning} onPress={acceptTask.run} />
        <Button label="Not now" variant="secondary" onPress={navigation.goBack} />
      </>
    );

    if (isRequested) {
      return {
        title: 'Request sent',
        message: `Your chat opens once ${displayName} accepts your friend request.`,
        buttons: doneButton,
      };
    }
    switch (relation) {
      case 'self':
        return {
          title: "That's your own invite",
          message: 'Send it to a friend, and they will see you waving like this.',
          buttons: doneButton,
        };
      case 'friend':
        return {
          title: `You and ${displayName} are friends`,
          message: 'You already have a chat together.',
          buttons: renderAcceptButtons('Open chat'),
        };
      case 'stranger':
        return {
          title: `${displayName} wants to be friends`,
          message:
            "Accept only if you know them. They'll see your name, avatar and mood, and can message you.",
          buttons: renderAcceptButtons('Accept invite'),
        };
    }
  }

  return <Invitation code={code} getContent={getContent} />;
}
