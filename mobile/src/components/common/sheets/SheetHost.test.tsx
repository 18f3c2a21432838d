import { renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SheetHost } from './SheetHost';
import { SheetPanel } from './SheetPanel';

function Sheets({ openLabels }) {
  return (
    <SheetHost>
      {['Kitten', 'Choose a chat'].map(label => (
        <SheetPanel
          key={label}
          isOpen={openLabels.includes(label)}
          accessibilityLabel={label}
          onClose={jest.fn()}
          onExited={jest.fn()}
        />
      ))}
    </SheetHost>
  );
}

const getScreensView = () => screen.getByTestId('screens', { includeHiddenElements: true });

it('hides the screens from TalkBack until the last sheet closes', async () => {
  await renderAsync(<Sheets openLabels={['Kitten', 'Choose a chat']} />);

  await screen.rerenderAsync(<Sheets openLabels={['Choose a chat']} />);

  expect(getScreensView()).toHaveProp('importantForAccessibility', 'no-hide-descendants');
});

it('exposes the screens to TalkBack after the last sheet closes', async () => {
  await renderAsync(<Sheets openLabels={['Kitten']} />);

  await screen.rerenderAsync(<Sheets openLabels={[]} />);

  expect(getScreensView()).toHaveProp('importantForAccessibility', 'auto');
});

it('confines VoiceOver to an open sheet', async () => {
  await renderAsync(<Sheets openLabels={['Kitten']} />);

  const sheet = screen.getByLabelText('Kitten', { includeHiddenElements: true });
  expect(sheet).toHaveProp('accessibilityViewIsModal', true);
});

it('announces a sheet that opens', async () => {
  await renderAsync(<Sheets openLabels={['Choose a chat']} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Choose a chat');
});
