import { createTextContent, type EventFields } from '@poppet/core';
import { useState } from 'react';
import { Composer } from '../composer/Composer';
import type { InputPanel } from '../useInputPanel';

interface PracticeComposerProps {
  inputPanel: InputPanel;
  onSend: (content: EventFields) => void;
}

export function PracticeComposer({ inputPanel, onSend }: PracticeComposerProps) {
  const [text, setText] = useState('');

  function sendText() {
    onSend(createTextContent(text.trim()));
    setText('');
  }

  return (
    <Composer
      text={text}
      inputPanel={inputPanel}
      onChangeText={setText}
      onSendText={sendText}
      onSendItem={onSend}
    />
  );
}
