import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

it('announces an error once while the user keeps typing', () => {
  render(<TextField label="Password" value="a" />);

  screen.rerender(<TextField label="Password" value="a" errorText="Too short" />);
  screen.rerender(<TextField label="Password" value="ab" errorText="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too short']]);
});
