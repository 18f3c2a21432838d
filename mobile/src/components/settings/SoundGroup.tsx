import Volume2 from 'lucide-react-native/icons/volume-2';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectHasSoundEffects, soundEffectsToggled } from '../../state/user/preferencesSlice';
import { MenuGroup } from '../common/rows/MenuGroup';
import { ToggleRow } from '../common/rows/ToggleRow';

export function SoundGroup() {
  const dispatch = useAppDispatch();

  return (
    <MenuGroup title="Sound">
      <ToggleRow
        icon={Volume2}
        title="Sound effects"
        isOn={useAppSelector(selectHasSoundEffects)}
        onChange={isOn => dispatch(soundEffectsToggled(isOn))}
      />
    </MenuGroup>
  );
}
