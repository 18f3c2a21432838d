import { render, screen } from '@testing-library/react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { ToggleRow } from './ToggleRow';

it('labels the native switch with the title', () => {
  render(<ToggleRow icon={BellOff} title="Mute" isOn onChange={jest.fn()} />);

  expect(screen.getByLabelText('Mute')).toHaveProp('accessibilityLabel', 'Mute');
});
