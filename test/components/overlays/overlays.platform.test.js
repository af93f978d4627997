import GorhomBottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform } from 'react-native';

import { ActionSheet } from '../../../src/components/overlays/ActionSheet';
import { BottomSheet } from '../../../src/components/overlays/BottomSheet';
import { ConfirmDialog } from '../../../src/components/overlays/ConfirmDialog';
import { PhotoViewer } from '../../../src/components/overlays/PhotoViewer';
import { DURATIONS_MS } from '../../../src/design/motion';
import { renderWithProviders } from '../../support/renderWithProviders';

const onClose = jest.fn();

function setWindowWidth(width) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
}

function createSheet(props) {
  return <BottomSheet isOpen title="Filter" onClose={onClose} {...props} />;
}

/** Android's back button, or the escape gesture of VoiceOver. */
function requestSystemClose() {
  if (Platform.OS === 'android') fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  else fireEvent(screen.getByText('Filter'), 'accessibilityEscape');
}

beforeEach(() => {
  onClose.mockClear();
  setWindowWidth(390);
});

describe.each([390, 1180])('BottomSheet in a window of width %i', (width) => {
  beforeEach(() => setWindowWidth(width));

  test('shows its title while open', async () => {
    await renderWithProviders(createSheet());

    expect(screen.getByRole('heading', { name: 'Filter' })).toBeOnTheScreen();
  });

  test('disappears when isOpen is cleared', async () => {
    await renderWithProviders(createSheet());

    screen.rerender(createSheet({ isOpen: false }));

    expect(screen.queryByText('Filter')).toBeNull();
  });

  test('asks to close when the backdrop is pressed', async () => {
    await renderWithProviders(createSheet());

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks to close on system back', async () => {
    await renderWithProviders(createSheet());

    requestSystemClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test('a wide window gets a dialog instead of a draggable panel', async () => {
  setWindowWidth(700);

  await renderWithProviders(createSheet());

  expect(screen.UNSAFE_queryByType(GorhomBottomSheet.type)).toBeNull();
});

describe('a sheet that has slid in', () => {
  function getPanelProps() {
    return screen.UNSAFE_getByType(GorhomBottomSheet.type).props;
  }

  beforeEach(async () => {
    await renderWithProviders(createSheet());
    jest.useFakeTimers();
    act(() => getPanelProps().onChange(0));
  });

  afterEach(() => jest.useRealTimers());

  test('asks to close when it is dragged away', () => {
    act(() => getPanelProps().onClose());

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps its last content while it slides out', () => {
    screen.rerender(createSheet({ isOpen: false, title: undefined }));

    expect(screen.getByText('Filter', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('unmounts after it has slid out', () => {
    screen.rerender(createSheet({ isOpen: false }));

    act(() => jest.advanceTimersByTime(DURATIONS_MS.sheet));

    expect(screen.queryByText('Filter', { includeHiddenElements: true })).toBeNull();
  });
});

test('a confirmation cannot be dismissed while its action runs', async () => {
  await renderWithProviders(
    <ConfirmDialog isOpen isLoading title="Delete?" confirmLabel="Delete" onCancel={onClose} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('an action sheet closes before it runs the action', async () => {
  const calls = [];
  const actions = [{ label: 'Edit', icon: 'create-outline', onPress: () => calls.push('edit') }];
  await renderWithProviders(
    <ActionSheet isOpen title="Cafés" actions={actions} onClose={() => calls.push('close')} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(calls).toEqual(['close', 'edit']);
});

test('the photo viewer closes with its button', async () => {
  await renderWithProviders(
    <PhotoViewer isOpen uri="file:///a.jpg" title="Fábrica" subtitle="Cafés" onClose={onClose} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Close photo' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
