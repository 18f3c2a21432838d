import { memo, useState } from 'react';
import { draftChanged, selectDraft } from '../../../state/composer/draftsSlice';
import { sendDraft, type ItemContent } from '../../../state/composer/sendThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Sheet } from '../../common/sheets/Sheet';
import { PhotoChooser } from '../photos/PhotoChooser';
import type { InputPanel } from '../useInputPanel';
import { useSendEvent } from '../useSendEvent';
import { Composer } from './Composer';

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
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const closePhotoSheet = () => setIsChoosingPhoto(false);

  return (
    <>
      <Composer
        {...composerProps}
        text={draft}
        voiceConversationId={conversationId}
        onChangeText={text => dispatch(draftChanged({ conversationId, text }))}
        onSendText={() => sendEvent(sendDraft(conversationId))}
        onChoosePhoto={() => setIsChoosingPhoto(true)}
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
