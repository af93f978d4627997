import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorState } from '../../../src/components/feedback/ErrorState';
import { ProgressBar } from '../../../src/components/feedback/ProgressBar';
import { useToast } from '../../../src/components/feedback/ToastContext';
import { OverlayWindow } from '../../../src/components/overlays/OverlayWindow';
import { Button } from '../../../src/components/primitives/Button';
import { createManualClock } from '../../support/fakes/createManualClock';
import { renderWithProviders } from '../../support/renderWithProviders';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

function ToastButton({ onPress }) {
  const toast = useToast();
  return <Button label="Show" onPress={() => onPress(toast)} />;
}

async function showToast(onPress, sibling = null) {
  const clock = createManualClock();
  await renderWithProviders(
    <>
      <ToastButton onPress={onPress} />
      {sibling}
    </>,
    { clock },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  return clock;
}

describe('a toast', () => {
  test('is announced', async () => {
    await showToast((toast) => toast.showSuccess('Place saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Place saved');
  });

  test('disappears within three seconds', async () => {
    const clock = await showToast((toast) => toast.showSuccess('Place saved'));

    await act(() => clock.advanceTime(3000));

    expect(screen.queryByText('Place saved')).toBeNull();
  });

  test('stays longer for an error', async () => {
    const clock = await showToast((toast) => toast.showError(new Error('EIO')));

    await act(() => clock.advanceTime(4900));

    expect(screen.getByRole('alert', { name: GENERIC_MESSAGE })).toBeOnTheScreen();
  });

  test('runs its action', async () => {
    const action = { label: 'Undo', onPress: jest.fn() };
    await showToast((toast) => toast.showInfo('Place deleted', { action }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(action.onPress).toHaveBeenCalledTimes(1);
  });

  test('is drawn inside an open overlay, which would cover it', async () => {
    await showToast((toast) => toast.showInfo('Place deleted'), <OverlayWindow />);

    const overlay = within(screen.UNSAFE_getByType(OverlayWindow));
    expect(overlay.getByRole('alert')).toBe(screen.getByRole('alert'));
  });
});

test('an error state hides the technical message', async () => {
  await renderWithProviders(<ErrorState error={new Error('EIO')} />);

  expect(screen.getByText(GENERIC_MESSAGE)).toBeOnTheScreen();
});

test('an error state offers to try again', async () => {
  const onRetry = jest.fn();
  await renderWithProviders(<ErrorState error={new Error('EIO')} onRetry={onRetry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test.each([
  [0.255, 26],
  [1.5, 100],
  [NaN, 0],
])('a progress of %d is reported as %i percent', async (progress, expectedPercent) => {
  await renderWithProviders(<ProgressBar label="Importing" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});
