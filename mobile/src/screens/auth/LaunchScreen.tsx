import { StyleSheet } from 'react-native';
import { Skeleton } from '../../components/common/Skeleton';
import { Wordmark } from '../../components/common/Wordmark';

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
