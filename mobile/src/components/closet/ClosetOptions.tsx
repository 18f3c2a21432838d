import type { Avatar } from '@poppet/core';
import { useDeferredValue } from 'react';
import { TabPanels } from '../common/layout/TabPanels';
import { OwnershipBoundary } from '../common/states/OwnershipBoundary';
import { ClosetPanel } from './ClosetPanel';
import type { PanelId } from './closetTabs';
import type { EditorAction } from './editorState';
import { LockedItemBar } from './LockedItemBar';

interface ClosetOptionsProps {
  avatar: Avatar;
  panelId: PanelId;
  onEdit: (action: EditorAction) => void;
}

export function ClosetOptions({ avatar, panelId, onEdit }: ClosetOptionsProps) {
  // The screen and its tabs respond first, and the tiles follow.
  const visiblePanelId = useDeferredValue<PanelId | null>(panelId, null);

  return (
    <OwnershipBoundary>
      {visiblePanelId && (
        <TabPanels selectedId={visiblePanelId}>
          <ClosetPanel avatar={avatar} panelId={visiblePanelId} onEdit={onEdit} />
        </TabPanels>
      )}
      <LockedItemBar avatar={avatar} panelId={panelId} />
    </OwnershipBoundary>
  );
}
