import type { Expression } from '@poppet/animation/engine/rig/pose';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { AvatarHead } from '../avatar/AvatarHead';
import { IllustratedMessage } from '../common/states/IllustratedMessage';

interface FormIntroProps {
  title: string;
  message: string;
  expression: Expression;
}

export function FormIntro({ title, message, expression }: FormIntroProps) {
  const avatar = useOwnAvatar();

  return (
    <IllustratedMessage
      illustration={<AvatarHead avatar={avatar} expression={expression} size={88} />}
      title={title}
      message={message}
    />
  );
}
