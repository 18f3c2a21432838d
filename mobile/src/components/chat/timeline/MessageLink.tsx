import { StyleSheet, Text } from 'react-native';
import { useOpenLink } from './useOpenLink';

interface MessageLinkProps {
  text: string;
  url: string;
  onLongPress: () => void;
}

export function MessageLink({ text, url, onLongPress }: MessageLinkProps) {
  const openLink = useOpenLink();

  return (
    <Text role="link" onPress={() => openLink(url)} onLongPress={onLongPress} style={styles.link}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
