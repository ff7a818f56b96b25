import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { Dialog } from './Dialog';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

const listModals = () => screen.UNSAFE_queryAllByType(Modal);

function Overlays({ visibleName }: { visibleName: string }) {
  return ['first', 'second'].map((name) => (
    <Overlay key={name} isVisible={name === visibleName} onClose={jest.fn()} animation="fade">
      <Text>{name}</Text>
    </Overlay>
  ));
}

function renderSheet(onBack?: () => void) {
  const onClose = jest.fn();
  renderWithServices(
    <Sheet isVisible title="Sheet" onBack={onBack} onClose={onClose}>
      {null}
    </Sheet>,
  );
  return onClose;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('closes on a tap outside its content', () => {
  const onClose = renderSheet();
  fireEvent.press(screen.getByTestId('overlay-backdrop'));
  expect(onClose).toHaveBeenCalled();
});

it('closes on the back button', () => {
  const onClose = renderSheet();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

it('returns to the previous page on the back button', () => {
  const onBack = jest.fn();
  const onClose = renderSheet(onBack);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onBack).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

it('ignores an activation of its buttons while it closes', async () => {
  const onPress = jest.fn();
  const renderOverlay = (isVisible: boolean) => (
    <Overlay isVisible={isVisible} onClose={jest.fn()} animation="slide">
      <Touchable aria-label="Delete" onPress={onPress} />
    </Overlay>
  );
  renderWithServices(renderOverlay(true));
  await finishAnimations();
  screen.rerender(renderOverlay(false));

  // A keyboard and a screen reader send a click, which `pointerEvents` does not block.
  act(() => screen.getByRole('button', { name: 'Delete' }).props.onClick({ nativeEvent: {} }));

  expect(onPress).not.toHaveBeenCalled();
});

it('presents a sibling only after the previous overlay has closed', async () => {
  renderWithServices(<Overlays visibleName="first" />);
  await finishAnimations();

  screen.rerender(<Overlays visibleName="second" />);
  expect(screen.queryByText('second')).toBeNull();
  await finishAnimations();
  expect(screen.getByText('second')).toBeOnTheScreen();
});

it('makes a sibling wait for the native dismissal on iOS alone', async () => {
  renderWithServices(<Overlays visibleName="first" />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await finishAnimations();

  screen.rerender(<Overlays visibleName="second" />);
  await finishAnimations();
  expect(screen.queryAllByText('second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(screen.getByText('second')).toBeOnTheScreen();
});

it('closes after the overlay inside it when both close at once', async () => {
  const modalCounts: number[] = [];
  function Nested() {
    const [isVisible, setIsVisible] = useState(true);
    const close = () => setIsVisible(false);
    return (
      <Sheet isVisible={isVisible} title="Outer" onClose={close}>
        <Dialog isVisible={isVisible} title="Inner" actions={[]} onClose={close} />
      </Sheet>
    );
  }
  renderWithServices(<Nested />);
  await finishAnimations();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  for (let frame = 0; frame < 60; frame += 1) {
    modalCounts.push(listModals().length);
    await act(() => jest.advanceTimersByTimeAsync(16));
  }

  expect([...new Set(modalCounts)]).toEqual([2, 1, 0]);
});

it('delays an announcement from under it until it has closed', async () => {
  const announce = jest.mocked(
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility,
  );
  function Announcer() {
    const [isVisible, setIsVisible] = useState(true);
    useAnnouncement(isVisible ? null : 'Factored');
    const close = () => setIsVisible(false);
    return <Dialog isVisible={isVisible} title="Dialog" actions={[]} onClose={close} />;
  }
  renderWithServices(<Announcer />);
  await finishAnimations();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(announce).not.toHaveBeenCalled();
  await finishAnimations();

  expect(announce.mock.calls.map(([message]) => message)).toEqual(['Factored']);
});
