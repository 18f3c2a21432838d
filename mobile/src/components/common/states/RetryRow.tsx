import type { ErrorCode } from '@poppet/core';
import { ERROR_TEXT } from '../../../text/errorText';
import { Button } from '../controls/Button';
import { MenuGroup } from '../rows/MenuGroup';
import { Row } from '../rows/Row';

interface RetryRowProps {
  title: string;
  errorCode: ErrorCode;
  onRetry: () => void;
}

/** The error state of one part of a screen whose other parts still work. */
export function RetryRow({ title, errorCode, onRetry }: RetryRowProps) {
  return (
    <MenuGroup>
      <Row
        title={title}
        subtitle={ERROR_TEXT[errorCode]}
        subtitleLineCount={4}
        controls={<Button label="Try again" variant="raised" size="compact" onPress={onRetry} />}
      />
    </MenuGroup>
  );
}
