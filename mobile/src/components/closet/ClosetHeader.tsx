import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { BackHeader } from '../common/layout/BackHeader';
import { BalanceButton } from '../store/coins/BalanceButton';
import { SaveAvatarButton, type SaveAvatarButtonProps } from './SaveAvatarButton';
import { useOpenStore } from './useOpenStore';

export const ClosetHeader = memo(function ClosetHeader(props: SaveAvatarButtonProps) {
  const openStore = useOpenStore(props.avatar);

  return (
    <BackHeader title="Closet" icon={X}>
      <BalanceButton onPress={openStore} />
      <SaveAvatarButton {...props} />
    </BackHeader>
  );
});
