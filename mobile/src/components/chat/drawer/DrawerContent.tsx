import { memo, useState } from 'react';
import { TabPanels } from '../../common/layout/TabPanels';
import { Deferred } from '../../deferred/Deferred';
import { DrawerGrid, type DrawerGridProps } from './DrawerGrid';
import { DrawerHeader, type DrawerHeaderProps } from './DrawerHeader';
import { createFilter, type DrawerFilter } from './drawerItems';
import { DrawerToolbar } from './DrawerToolbar';
import { GiftNote } from './GiftNote';
import { useGiftNote } from './useGiftNote';

type DrawerContentProps = Omit<DrawerGridProps, keyof DrawerFilter> &
  Pick<DrawerHeaderProps, 'dragGesture' | 'onClose'> & {
    onChangeGiftTo: (userId: string) => void;
    /** Each new object replaces the filter that the user chose. */
    requestedFilter?: DrawerFilter;
  };

export const DrawerContent = memo(function DrawerContent({
  dragGesture,
  onChangeGiftTo,
  onClose,
  requestedFilter,
  ...gridProps
}: DrawerContentProps) {
  const { chat, giftTo } = gridProps;
  const [filter, setFilter] = useState(createFilter('action'));
  const [appliedFilter, setAppliedFilter] = useState<DrawerFilter>();
  if (requestedFilter && requestedFilter !== appliedFilter) {
    setAppliedFilter(requestedFilter);
    setFilter(requestedFilter);
  }
  const noteDraft = useGiftNote(gridProps.onSendItem);
  const toolbar = (
    <>
      <DrawerToolbar
        chat={chat}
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
          <DrawerGrid {...gridProps} {...filter} onSendItem={noteDraft.sendItem} />
        </Deferred>
      </TabPanels>
    </>
  );
});
