import type { PrivacySettings } from '@poppet/core';
import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectUser } from '../../state/user/userSlice';
import { setPrivacySetting } from '../../state/user/userThunks';
import { MenuGroup } from '../common/rows/MenuGroup';
import { ToggleRow } from '../common/rows/ToggleRow';

const TOGGLES: { name: keyof PrivacySettings; icon: LucideIcon; title: string }[] = [
  { name: 'sharesSeenAndTyping', icon: CheckCheck, title: 'Seen and typing' },
  { name: 'sharesLastActive', icon: Clock, title: 'Last active' },
];

export function PrivacyGroup() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const settings = useAppSelector(state => selectUser(state).privacySettings);

  return (
    <MenuGroup
      title="What others see"
      footnote="What you turn off never reaches their phone. Your own unread counts keep working."
    >
      {TOGGLES.map(({ name, ...rowProps }) => (
        <ToggleRow
          key={name}
          {...rowProps}
          isOn={settings?.[name] ?? true}
          onChange={isShared => dispatch(setPrivacySetting(name, isShared)).catch(showError)}
        />
      ))}
    </MenuGroup>
  );
}
