import { Linking, StyleSheet, Text } from 'react-native';
import { useToast } from '../../../hooks/useToast';

interface MessageLinkProps {
  text: string;
  url: string;
  onLongPress: () => void;
}

export function MessageLink({ text, url, onLongPress }: MessageLinkProps) {
  const { showErrorText } = useToast();
  const openLink = () =>
    Linking.openURL(url).catch(() => showErrorText("Couldn't open that link."));

  return (
    <Text role="link" onPress={openLink} onLongPress={onLongPress} style={styles.link}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
