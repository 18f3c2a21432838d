import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { AppTextInput } from './AppTextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = memo(function SearchField({ style, ...inputProps }: SearchFieldProps) {
  return (
    <View style={[styles.pill, style]}>
      <Search size={20} color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
