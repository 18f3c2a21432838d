import type { ReactNode } from 'react';
import { useOwnAvatar } from '../../../hooks/useOwnAvatar';
import { AvatarIllustration } from '../graphics/AvatarIllustration';
import { StateMessage } from './StateMessage';

interface EmptyStateProps {
  /** The prop that the user's avatar holds. */
  heldImage: number;
  /** The avatar's height as a fraction of the window's height. */
  heightRatio?: number;
  title: string;
  message: string;
  /** The buttons under the text. */
  children?: ReactNode;
}

export function EmptyState({ heldImage, heightRatio, ...messageProps }: EmptyStateProps) {
  const avatar = useOwnAvatar();
  return (
    <StateMessage
      illustration={
        <AvatarIllustration avatar={avatar} heldImage={heldImage} heightRatio={heightRatio} />
      }
      {...messageProps}
    />
  );
}
