import type { Avatar, ClosetItem } from '@poppet/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { colors } from '../../theme/tokens';
import { ClosetItemImage } from '../avatar/ClosetItemImage';
import { Button } from '../common/controls/Button';
import { CoinAmount } from '../common/indicators/CoinAmount';
import { Row } from '../common/rows/Row';
import { RowCard } from '../common/rows/RowCard';
import { Sheet } from '../common/sheets/Sheet';
import { SheetMessage } from '../common/sheets/SheetMessage';
import { useOpenStore } from './useOpenStore';

interface UnownedItemsSheetProps {
  isOpen: boolean;
  avatar: Avatar;
  items: ClosetItem[];
  onSaveWithoutItems: () => void;
  onClose: () => void;
}

export function UnownedItemsSheet({
  isOpen,
  avatar,
  items,
  onSaveWithoutItems,
  onClose,
}: UnownedItemsSheetProps) {
  const openStore = useOpenStore(avatar);
  const isSingleItem = items.length === 1;
  const title = `You don't own ${isSingleItem ? 'this' : 'these'} yet`;
  const pronoun = isSingleItem ? 'it' : 'them';

  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={title}>
      <SheetMessage title={title} message={`Get ${pronoun} in the Store to save this look.`}>
        <RowCard>
          {items.map(({ id, name, slot, price }) => (
            <Row
              key={id}
              title={name}
              subtitle="Get in Store"
              leading={<ClosetItemImage avatar={avatar} slot={slot} itemId={id} size={48} />}
              trailing={
                <>
                  <CoinAmount amount={price} />
                  <ChevronRight size={18} color={colors.textSecondary} />
                </>
              }
              onPress={() => openStore(id)}
            />
          ))}
        </RowCard>
        <Button label={`Save without ${pronoun}`} onPress={onSaveWithoutItems} />
        <Button label="Keep editing" variant="secondary" onPress={onClose} />
      </SheetMessage>
    </Sheet>
  );
}
