import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { colors, sizes } from '../../../theme/tokens';
import { Row } from './Row';

interface MenuRowProps extends Omit<ComponentProps<typeof Row>, 'leading' | 'titleColor'> {
  icon: LucideIcon;
  isDestructive?: boolean;
}

export function MenuRow({ icon: Icon, isDestructive = false, ...rowProps }: MenuRowProps) {
  const color = isDestructive ? 'errorColor' : 'textPrimary';
  return (
    <Row
      leading={<Icon size={sizes.icon} color={colors[color]} />}
      titleColor={color}
      titleLineCount={2}
      {...rowProps}
    />
  );
}
