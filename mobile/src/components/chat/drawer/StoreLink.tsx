import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { Button } from '../../common/controls/Button';
import type { DrawerKind } from './drawerItems';

export function StoreLink({ kind, isPrimary }: { kind: DrawerKind; isPrimary: boolean }) {
  const navigation = useAppNavigation();

  return (
    <Button
      label={`Find ${kind}s in the Store`}
      icon={ShoppingBag}
      variant={isPrimary ? 'primary' : 'secondary'}
      size="compact"
      onPress={() => navigation.navigate('StoreOverlay', { kind })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
