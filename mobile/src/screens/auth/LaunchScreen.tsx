import { StyleSheet } from 'react-native';
import { Wordmark } from '../../components/common/graphics/Wordmark';
import { Skeleton } from '../../components/common/states/Skeleton';

export function LaunchScreen() {
  return (
    <Skeleton style={styles.screen}>
      <Wordmark width={170} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
