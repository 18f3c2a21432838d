import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

interface TopicRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function TopicRow({ icon: Icon, title, text }: TopicRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon size={20} color={colors.accentText} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentBackground,
  },
  text: { flex: 1, gap: 2 },
});
