import X from 'lucide-react-native/icons/x';
import { useWindowDimensions } from 'react-native';
import { Button } from '../common/controls/Button';
import { IconButton } from '../common/controls/IconButton';
import { useRelationshipTask, type NamedUser } from './useRelationshipTask';

/** Below this width, two text buttons would truncate the name beside them. */
const MIN_WIDTH_FOR_DECLINE_LABEL = 360;

export function RequestButtons(user: NamedUser) {
  const { width, fontScale } = useWindowDimensions();
  const acceptTask = useRelationshipTask('acceptFriendRequest', user);
  const declineTask = useRelationshipTask('declineFriendRequest', user);
  const declineProps = {
    accessibilityLabel: `Decline ${user.displayName}`,
    isDisabled: acceptTask.isRunning || declineTask.isRunning,
    onPress: declineTask.run,
  };

  return (
    <>
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${user.displayName}`}
        size="compact"
        isBusy={acceptTask.isRunning}
        isDisabled={declineTask.isRunning}
        onPress={acceptTask.run}
      />
      {width / fontScale < MIN_WIDTH_FOR_DECLINE_LABEL ? (
        <IconButton icon={X} variant="filled" {...declineProps} />
      ) : (
        <Button
          label="Decline"
          variant="secondary"
          size="compact"
          isBusy={declineTask.isRunning}
          {...declineProps}
        />
      )}
    </>
  );
}
