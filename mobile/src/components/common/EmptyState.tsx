import type { ReactNode } from 'react';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { AvatarIllustration } from './AvatarIllustration';
import { StateMessage } from './StateMessage';

interface EmptyStateProps {
  /** The prop that the user's avatar holds. */
  heldImage: number;
  title: string;
  message: string;
  /** The buttons under the text. */
  children?: ReactNode;
}

export function EmptyState({ heldImage, ...messageProps }: EmptyStateProps) {
  const avatar = useOwnAvatar();
  return (
    <StateMessage
      illustration={<AvatarIllustration avatar={avatar} heldImage={heldImage} />}
      {...messageProps}
    />
  );
}
