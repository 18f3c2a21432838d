import { getPairId } from '@poppet/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentProps } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectRelationship } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import { Button } from '../common/controls/Button';
import { IconButton } from '../common/controls/IconButton';
import { RequestButtons } from './RequestButtons';
import {
  useRelationshipTask,
  type NamedUser,
  type RelationshipEndpoint,
} from './useRelationshipTask';

interface EndpointButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  endpoint: RelationshipEndpoint;
  user: NamedUser;
}

function EndpointButton({ endpoint, user, ...buttonProps }: EndpointButtonProps) {
  const task = useRelationshipTask(endpoint, user);
  return <Button size="compact" isBusy={task.isRunning} onPress={task.run} {...buttonProps} />;
}

/** The buttons for the current relationship with a user. */
export function RelationshipControls(user: NamedUser) {
  const { userId, displayName } = user;
  const navigation = useAppNavigation();
  const conversationId = getPairId(useAppSelector(selectUserId), userId);
  const relationship = useAppSelector(state => selectRelationship(state, userId));

  switch (relationship) {
    case 'friend':
      return (
        <IconButton
          icon={MessageCircle}
          variant="filled"
          accessibilityLabel={`Message ${displayName}`}
          onPress={() => navigation.navigate('Chat', { conversationId }, { pop: true })}
        />
      );
    case 'incoming_request':
      return <RequestButtons {...user} />;
    case 'sent_request':
      return (
        <EndpointButton
          endpoint="cancelFriendRequest"
          user={user}
          label="Cancel"
          accessibilityLabel={`Cancel request to ${displayName}`}
          variant="secondary"
        />
      );
    case 'blocked':
      return (
        <EndpointButton
          endpoint="unblockUser"
          user={user}
          label="Unblock"
          accessibilityLabel={`Unblock ${displayName}`}
          variant="secondary"
        />
      );
    case 'cooldown':
      return null;
    case 'none':
      return (
        <EndpointButton
          endpoint="sendFriendRequest"
          user={user}
          label="Add"
          accessibilityLabel={`Add ${displayName}`}
          icon={UserPlus}
        />
      );
  }
}
