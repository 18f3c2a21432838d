import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Header } from './Header';

interface BackHeaderProps {
  title?: string;
  titleContent?: ReactNode;
  icon?: LucideIcon;
  /** The trailing controls. */
  children?: ReactNode;
}

export function BackHeader({ title, titleContent, icon = ArrowLeft, children }: BackHeaderProps) {
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={icon}
      accessibilityLabel="Back"
      onPress={navigation.goBack}
      style={styles.backButton}
    />
  );

  return (
    <Header title={title} titleVariant="heading" titleContent={titleContent} leading={backButton}>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  backButton: { marginHorizontal: -6 },
});
