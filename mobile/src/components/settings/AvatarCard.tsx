import Shirt from 'lucide-react-native/icons/shirt';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectOwnDisplayName } from '../../state/user/userSelectors';
import { Button } from '../common/controls/Button';
import { AvatarBanner } from '../common/graphics/AvatarBanner';
import { SoloAvatar } from '../scene/SoloAvatar';

export function AvatarCard() {
  const navigation = useAppNavigation();
  const isActive = useIsScreenActive();
  const avatar = useOwnAvatar();
  const displayName = useAppSelector(selectOwnDisplayName);

  return (
    <AvatarBanner
      placeId="place_paris"
      title={displayName}
      message="New hair? New hat? Friends see it right away."
      renderFigure={height => (
        <SoloAvatar avatar={avatar} height={height} isActive={isActive} isMirrored />
      )}
    >
      <Button
        label="Closet"
        icon={Shirt}
        variant="light"
        size="compact"
        onPress={() => navigation.navigate('Closet')}
      />
    </AvatarBanner>
  );
}
