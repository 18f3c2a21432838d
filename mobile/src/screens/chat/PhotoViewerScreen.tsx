import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function PhotoViewerScreen() {
  return (
    <Screen>
      <BackHeader title="PhotoViewer" />
    </Screen>
  );
}
