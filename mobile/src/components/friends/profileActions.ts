import type { Person } from '../../state/friends/friendSelectors';

export type ProfilePerson = Omit<Person, 'requestedAt'>;

export type ConfirmedAction = 'remove' | 'leave' | 'block';
export type ProfileAction = ConfirmedAction | 'mute' | 'report';

export interface ProfileStepProps {
  person: ProfilePerson;
  onComplete: (successText: string) => void;
  onCancel: () => void;
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  successText: string;
}

export function getConfirmation(
  action: ConfirmedAction,
  { profile: { displayName } }: ProfilePerson,
): Confirmation {
  switch (action) {
    case 'remove':
      return {
        title: `Remove ${displayName}?`,
        message: 'You both keep the chat, but it stays read-only until you are friends again.',
        confirmLabel: 'Remove friend',
        successText: `${displayName} was removed`,
      };
    case 'leave':
      return {
        title: 'Leave this chat?',
        message: `The chat becomes read-only, and you won't be matched with ${displayName} again.`,
        confirmLabel: 'Leave chat',
        successText: 'You left the chat',
      };
    case 'block':
      return {
        title: `Block ${displayName}?`,
        message:
          "You won't see their messages or requests, and they won't be told. You can unblock them in Settings.",
        confirmLabel: 'Block',
        successText: `${displayName} is blocked`,
      };
  }
}
