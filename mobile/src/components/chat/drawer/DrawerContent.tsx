import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { ItemContent } from '../../../state/composer/sendThunks';
import { TabPanels } from '../../common/layout/TabPanels';
import { Deferred } from '../../deferred/Deferred';
import { DrawerGrid, type DrawerGridProps } from './DrawerGrid';
import { DrawerHeader, type DrawerHeaderProps } from './DrawerHeader';
import { createFilter, type DrawerFilter, type DrawerItem } from './drawerItems';
import { DrawerToolbar } from './DrawerToolbar';
import { GiftNote } from './GiftNote';
import { useGiftNote } from './useGiftNote';

export type DrawerContentProps = Omit<DrawerGridProps, keyof DrawerFilter | 'onSelectItem'> &
  Pick<DrawerHeaderProps, 'dragGesture' | 'onClose'> & {
    giftTo: string;
    onChangeGiftTo: (userId: string) => void;
    onSendItem: (content: ItemContent) => void;
    /** Each new object replaces the filter that the user chose. */
    requestedFilter?: DrawerFilter;
  };

export const DrawerContent = memo(function DrawerContent({
  dragGesture,
  giftTo,
  onChangeGiftTo,
  onSendItem,
  onClose,
  requestedFilter,
  ...gridProps
}: DrawerContentProps) {
  const [filter, setFilter] = useState(createFilter('action'));
  const [appliedFilter, setAppliedFilter] = useState<DrawerFilter>();
  if (requestedFilter && requestedFilter !== appliedFilter) {
    setAppliedFilter(requestedFilter);
    setFilter(requestedFilter);
  }
  const noteDraft = useGiftNote(onSendItem);
  // The deferred grid can lag behind the toolbar, so `giftTo` is read at the tap.
  const sendItem = useLatestCallback(({ kind: type, id: itemId }: DrawerItem) => {
    Keyboard.dismiss();
    noteDraft.sendItem(type === 'gift' ? { type, itemId, giftTo, body: null } : { type, itemId });
  });
  const toolbar = (
    <>
      <DrawerToolbar
        chat={gridProps.chat}
        filter={filter}
        giftTo={giftTo}
        onChangeFilter={setFilter}
        onChangeGiftTo={onChangeGiftTo}
        onAddNote={() => noteDraft.setIsEditing(true)}
      />
      {filter.kind === 'gift' && <GiftNote draft={noteDraft} />}
    </>
  );

  return (
    <>
      <DrawerHeader
        kind={filter.kind}
        dragGesture={dragGesture}
        onSelectKind={kind => setFilter(createFilter(kind))}
        onClose={onClose}
      />
      <TabPanels selectedId={filter.kind} toolbar={toolbar}>
        <Deferred>
          <DrawerGrid {...gridProps} {...filter} onSelectItem={sendItem} />
        </Deferred>
      </TabPanels>
    </>
  );
});
