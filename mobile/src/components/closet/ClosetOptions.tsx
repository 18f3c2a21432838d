import type { Avatar } from '@poppet/core';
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
  return (
    <OwnershipBoundary>
      <TabPanels selectedId={panelId}>
        <ClosetPanel avatar={avatar} panelId={panelId} onEdit={onEdit} />
      </TabPanels>
      <LockedItemBar avatar={avatar} panelId={panelId} />
    </OwnershipBoundary>
  );
}
