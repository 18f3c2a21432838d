import { useRoute } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { IconButton } from '../common/controls/IconButton';
import { BackHeader } from '../common/layout/BackHeader';
import { Header } from '../common/layout/Header';
import { BalanceButton } from './coins/BalanceButton';
import type { StoreOrigin } from './useStoreOrigin';

interface StoreHeaderProps {
  origin: StoreOrigin;
  onEarnCoins: () => void;
  onSearch: () => void;
}

export const StoreHeader = memo(function StoreHeader({
  origin,
  onEarnCoins,
  onSearch,
}: StoreHeaderProps) {
  const navigation = useAppNavigation();
  const ScreenHeader = useRoute().name === 'StoreOverlay' ? BackHeader : Header;

  function openInventory() {
    const params = origin.type === 'chat' ? { conversationId: origin.conversationId } : undefined;
    navigation.navigate('Inventory', params, { pop: true });
  }

  return (
    <ScreenHeader title="Store">
      <BalanceButton onPress={onEarnCoins} />
      <IconButton icon={Search} accessibilityLabel="Search" variant="filled" onPress={onSearch} />
      {/* Using a gift opens a chat, which would leave the editor and its unsaved avatar. */}
      {origin.type !== 'editor' && (
        <IconButton
          icon={Gift}
          accessibilityLabel="Inventory"
          variant="filled"
          onPress={openInventory}
        />
      )}
    </ScreenHeader>
  );
});
