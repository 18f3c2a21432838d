import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { colors } from '../../../theme/tokens';
import { MenuRow } from './MenuRow';

/** A MenuRow that leads to another screen or app. */
export function LinkRow({ trailing, ...rowProps }: ComponentProps<typeof MenuRow>) {
  return (
    <MenuRow
      {...rowProps}
      trailing={
        <>
          {trailing}
          <ChevronRight size={20} color={colors.textSecondary} />
        </>
      }
    />
  );
}
