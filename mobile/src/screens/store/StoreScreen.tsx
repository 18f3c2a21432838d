import { StoreBody } from '../../components/store/StoreBody';

export function StoreScreen() {
  return <StoreBody origin={{ type: 'tabs' }} initialKind="action" />;
}
