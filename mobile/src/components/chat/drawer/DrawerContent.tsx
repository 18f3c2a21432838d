import { memo, useState } from 'react';
import { TabPanels } from '../../common/layout/TabPanels';
import { Deferred } from '../../deferred/Deferred';
import { DrawerGrid, type DrawerGridProps } from './DrawerGrid';
import { DrawerHeader, type DrawerHeaderProps } from './DrawerHeader';
import { createFilter, type DrawerFilter } from './drawerItems';
import { DrawerToolbar } from './DrawerToolbar';
import { GiftNote } from './GiftNote';
import { useGiftNote } from './useGiftNote';

type DrawerContentProps = Omit<DrawerGridProps, keyof DrawerFilter | 'giftTo'> &
  Pick<DrawerHeaderProps, 'dragGesture' | 'onClose'> & {
    isOpen: boolean;
    /** Each new object replaces the filter that the user chose. */
    requestedFilter?: DrawerFilter;
  };

export const DrawerContent = memo(function DrawerContent({
  dragGesture,
  isOpen,
  onClose,
  requestedFilter,
  ...gridProps
}: DrawerContentProps) {
  const { chat } = gridProps;
  const [filter, setFilter] = useState(createFilter('action'));
  const [appliedFilter, setAppliedFilter] = useState<DrawerFilter>();
  if (requestedFilter && requestedFilter !== appliedFilter) {
    setAppliedFilter(requestedFilter);
    setFilter(requestedFilter);
  }
  const [giftTo, setGiftTo] = useState(chat.partnerId);
  const noteDraft = useGiftNote(gridProps.onSendItem);
  // A gift to oneself cannot be undone, so that choice ends with the drawer.
  if (!isOpen && giftTo !== chat.partnerId) setGiftTo(chat.partnerId);

  return (
    <>
      <DrawerHeader
        kind={filter.kind}
        dragGesture={dragGesture}
        onSelectKind={kind => setFilter(createFilter(kind))}
        onClose={onClose}
      />
      <DrawerToolbar
        chat={chat}
        filter={filter}
        giftTo={giftTo}
        onChangeFilter={setFilter}
        onChangeGiftTo={setGiftTo}
        onAddNote={() => noteDraft.setIsEditing(true)}
      />
      {filter.kind === 'gift' && <GiftNote draft={noteDraft} />}
      <TabPanels selectedId={filter.kind}>
        <Deferred>
          <DrawerGrid {...gridProps} {...filter} giftTo={giftTo} onSendItem={noteDraft.sendItem} />
        </Deferred>
      </TabPanels>
    </>
  );
});
