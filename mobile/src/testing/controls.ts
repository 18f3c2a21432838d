import { fireEventAsync, screen } from '@testing-library/react-native';

export const queryButton = name => screen.queryByRole('button', { name });

export const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));

export const enterText = (label, text) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export const setToggle = (label, isOn) =>
  fireEventAsync(screen.getByLabelText(label), 'valueChange', isOn);
