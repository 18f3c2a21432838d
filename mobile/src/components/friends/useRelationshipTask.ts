import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { friendApi } from '../../state/friends/friendRequests';

const SUCCESS_TEXTS = {
  sendFriendRequest: (name: string) => `Request sent to ${name}`,
  cancelFriendRequest: () => 'Request canceled',
  acceptFriendRequest: (name: string) => `You and ${name} are now friends`,
  declineFriendRequest: () => 'Request declined',
  unblockUser: (name: string) => `${name} is unblocked`,
};

export type RelationshipEndpoint = keyof typeof SUCCESS_TEXTS;

export interface NamedUser {
  userId: string;
  displayName: string;
}

/** Returns a task that calls `endpoint` for a user and reports the outcome in a toast. */
export function useRelationshipTask(
  endpoint: RelationshipEndpoint,
  { userId, displayName }: NamedUser,
) {
  const [sendRequest] = friendApi.endpoints[endpoint].useMutation();
  const { hapticsService } = useServices();
  const { showSuccess } = useToast();

  return useTask(async () => {
    const response = await sendRequest({ userId }).unwrap();
    // The server accepts a request at once if the other user has already sent one.
    const outcome = response?.status === 'accepted' ? 'acceptFriendRequest' : endpoint;
    hapticsService.playHaptic('light');
    showSuccess(SUCCESS_TEXTS[outcome](displayName));
  });
}
