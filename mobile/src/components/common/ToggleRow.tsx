import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';
import { colors } from '../../theme/tokens';
import { MenuRow } from './MenuRow';

const TRACK_COLORS = { false: colors.raisedBackground, true: colors.accentFill };

interface ToggleRowProps {
  icon: LucideIcon;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ icon, title, isOn, onChange }: ToggleRowProps) {
  return (
    <MenuRow
      icon={icon}
      title={title}
      controls={
        <Switch
          // Switch does not pass `aria-label` to its native view.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.textPrimary}
          ios_backgroundColor={TRACK_COLORS.false}
        />
      }
    />
  );
}
