import lockImage from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import shieldImage from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import { MIN_MATCHING_AGE } from '@poppet/core';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTask } from '../../hooks/useTask';
import { useSetPrivateOnlyMutation } from '../../state/account/accountRequests';
import { selectChats } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/store';
import { selectUser } from '../../state/user/userSlice';
import { Illustration } from '../common/graphics/Illustration';
import { ToggleRow } from '../common/rows/ToggleRow';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

const ADULT_CONFIRMATION = {
  illustration: <Illustration image={shieldImage} size={64} />,
  title: `Are you ${MIN_MATCHING_AGE} or older?`,
  message:
    'Meeting strangers is for adults only. A match sees your name, avatar and mood, and you can leave, block or report at any time.',
  confirmLabel: `I'm ${MIN_MATCHING_AGE} or older`,
};

const MATCH_CLOSING_CONFIRMATION = {
  illustration: <Illustration image={lockImage} size={64} />,
  title: 'Turn on Private Chats Only?',
  message: 'Your chats with matches become read-only. Chats with friends stay as they are.',
  confirmLabel: 'Turn on',
};

function selectHasActiveMatch(state: RootState): boolean {
  return selectChats(state).some(({ isMatch, status }) => isMatch && status === 'active');
}

export function PrivateOnlyRow() {
  const [setPrivateOnly] = useSetPrivateOnlyMutation();
  const user = useAppSelector(selectUser);
  const hasActiveMatch = useAppSelector(selectHasActiveMatch);
  const [requestedValue, setRequestedValue] = useState(user.privateOnly);
  const [isConfirming, setIsConfirming] = useState(false);
  const saveTask = useTask(async (privateOnly: boolean) => {
    await setPrivateOnly({ privateOnly }).unwrap();
    setIsConfirming(false);
  });

  function requestValue(privateOnly: boolean) {
    if (saveTask.isRunning) return;
    setRequestedValue(privateOnly);
    const needsConfirmation = privateOnly ? hasActiveMatch : user.adultConfirmedAt === null;
    if (needsConfirmation) setIsConfirming(true);
    else saveTask.run(privateOnly);
  }

  return (
    <>
      <ToggleRow
        icon={Lock}
        title="Private Chats Only"
        isOn={saveTask.isRunning ? requestedValue : user.privateOnly}
        onChange={requestValue}
      />
      <ConfirmSheet
        {...(requestedValue ? MATCH_CLOSING_CONFIRMATION : ADULT_CONFIRMATION)}
        isOpen={isConfirming}
        isBusy={saveTask.isRunning}
        onConfirm={() => saveTask.run(requestedValue)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
