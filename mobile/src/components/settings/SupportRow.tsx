import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContactSupportTask } from '../../hooks/useContactSupportTask';
import { useServices } from '../../hooks/useServices';
import { LinkRow } from '../common/rows/LinkRow';

export function SupportRow() {
  const { supportEmail } = useServices().links;
  const contactSupportTask = useContactSupportTask();

  return (
    <LinkRow
      icon={LifeBuoy}
      title="Contact support"
      subtitle={supportEmail}
      onPress={contactSupportTask.run}
    />
  );
}
