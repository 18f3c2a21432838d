import { memo, useState } from 'react';
import { saveEdit } from '../../../state/composer/changeThunks';
import {
  composerModeChanged,
  selectComposerMode,
} from '../../../state/composer/composerModesSlice';
import { draftChanged, selectDraft } from '../../../state/composer/draftsSlice';
import { sendDraft, type ItemContent } from '../../../state/composer/sendThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Sheet } from '../../common/sheets/Sheet';
import { PhotoChooser } from '../photos/PhotoChooser';
import type { InputPanel } from '../useInputPanel';
import { useSendEvent } from '../useSendEvent';
import { Composer } from './Composer';
import { ComposerModeBar } from './ComposerModeBar';

interface DraftComposerProps {
  conversationId: string;
  inputPanel: InputPanel;
  onSendItem: (content: ItemContent) => void;
}

/** The only subscriber to the draft, so that a keystroke renders nothing else. */
export const DraftComposer = memo(function DraftComposer({
  conversationId,
  ...composerProps
}: DraftComposerProps) {
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const draft = useAppSelector(state => selectDraft(state, conversationId));
  const mode = useAppSelector(state => selectComposerMode(state, conversationId));
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const closePhotoSheet = () => setIsChoosingPhoto(false);

  const editProps = mode?.type === 'edit' && {
    isEditing: true,
    text: mode.text,
    onChangeText: (text: string) =>
      dispatch(composerModeChanged({ conversationId, mode: { ...mode, text } })),
    onSendText: () => sendEvent(saveEdit(conversationId)),
  };

  return (
    <>
      {mode && <ComposerModeBar conversationId={conversationId} mode={mode} />}
      <Composer
        {...composerProps}
        focusKey={mode && `${mode.type} ${mode.clientId}`}
        text={draft}
        voiceConversationId={conversationId}
        onChangeText={text => dispatch(draftChanged({ conversationId, text }))}
        onSendText={() => sendEvent(sendDraft(conversationId))}
        onChoosePhoto={() => setIsChoosingPhoto(true)}
        {...editProps}
      />
      <Sheet
        isOpen={isChoosingPhoto}
        onClose={closePhotoSheet}
        accessibilityLabel="Send photos"
        isScrollable={false}
      >
        <PhotoChooser conversationId={conversationId} onClose={closePhotoSheet} />
      </Sheet>
    </>
  );
});
