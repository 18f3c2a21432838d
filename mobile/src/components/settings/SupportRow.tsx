import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { LinkRow } from '../common/LinkRow';

export function SupportRow() {
  const { supportEmail } = useServices().links;
  const { showErrorText } = useToast();
  const mailTask = useTask(
    () => Linking.openURL(`mailto:${supportEmail}`),
    () => showErrorText(`This phone has no mail app. Write to ${supportEmail}`),
  );

  return (
    <LinkRow
      icon={LifeBuoy}
      title="Contact support"
      subtitle={supportEmail}
      onPress={mailTask.run}
    />
  );
}
