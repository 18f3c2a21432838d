import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../../theme/tokens';
import { Row } from './Row';

const TRACK_COLORS = { false: colors.raisedBackground, true: colors.accentFill };

interface ToggleRowProps {
  icon: LucideIcon;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a Switch alone is smaller than a touch target. */
export function ToggleRow({ icon, title, isOn, onChange }: ToggleRowProps) {
  return (
    <Row
      icon={icon}
      title={title}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={TRACK_COLORS}
            thumbColor={colors.textPrimary}
            ios_backgroundColor={TRACK_COLORS.false}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
