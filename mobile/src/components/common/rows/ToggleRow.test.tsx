import { fireEvent, render, screen } from '@testing-library/react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { ToggleRow } from './ToggleRow';

it('is one switch with the title as its label', () => {
  render(<ToggleRow icon={BellOff} title="Mute" isOn onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveAccessibleName('Mute');
});

it('reports its state to screen readers', () => {
  render(<ToggleRow icon={BellOff} title="Mute" isOn onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toBeChecked();
});

it.each([
  [false, true],
  [true, false],
])('changes from %s to %s on a press of the title', (isOn, expectedValue) => {
  const onChange = jest.fn();
  render(<ToggleRow icon={BellOff} title="Mute" isOn={isOn} onChange={onChange} />);

  fireEvent.press(screen.getByText('Mute'));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
