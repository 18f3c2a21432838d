import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContactSupportTask } from '../../hooks/useContactSupportTask';
import { useServices } from '../../hooks/useServices';
import { Row } from '../common/rows/Row';

export function SupportRow() {
  const { supportEmail } = useServices().links;
  const contactSupportTask = useContactSupportTask();

  return (
    <Row
      isLink
      icon={LifeBuoy}
      title="Contact support"
      subtitle={supportEmail}
      onPress={contactSupportTask.run}
    />
  );
}
