import stormImage from '@lobehub/fluent-emoji-3d/assets/26c8-fe0f.webp';
import type { ErrorCode } from '@poppet/core';
import { ERROR_TEXT } from '../../../text/errorText';
import { Button } from '../controls/Button';
import { Illustration } from '../graphics/Illustration';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  title: string;
  errorCode?: ErrorCode;
  onRetry: () => void;
}

export function ErrorState({ title, errorCode = 'unknown', onRetry }: ErrorStateProps) {
  return (
    <StateMessage
      illustration={<Illustration image={stormImage} />}
      title={title}
      message={ERROR_TEXT[errorCode]}
    >
      <Button label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}
