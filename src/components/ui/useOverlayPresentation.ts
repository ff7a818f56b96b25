import { use, useEffect, useId, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { ModalProps } from 'react-native-modal';
import { useStore } from 'zustand';
import { createOverlayQueue, OverlayQueueContext, type OverlayQueue } from './overlayQueue';

interface OverlayPresentation {
  /** The modal must be mounted only while this is true. */
  readonly isFirstInQueue: boolean;
  /** For the overlays inside this one. */
  readonly childQueue: OverlayQueue;
  readonly modalProps: Pick<
    ModalProps,
    'isVisible' | 'onModalWillShow' | 'onShow' | 'onModalHide' | 'onDismiss'
  >;
}

/** Orders an overlay's presentation and dismissal with those of its siblings and children. */
export function useOverlayPresentation(isVisible: boolean): OverlayPresentation {
  const id = useId();
  const queue = use(OverlayQueueContext);
  const [childQueue] = useState(createOverlayQueue);
  const isFirstInQueue = useStore(queue, (state) => state.overlayIds[0] === id);
  const hasOpenChild = useStore(childQueue, (state) => state.overlayIds.length > 0);
  const isPresented = useRef(false);
  const expectsDismissEvent = useRef(false);

  useEffect(() => {
    if (isVisible) queue.getState().enqueue(id);
    else if (!isPresented.current) queue.getState().remove(id);
  }, [id, isVisible, isFirstInQueue, queue]);
  useEffect(() => () => queue.getState().remove(id), [id, queue]);

  function leaveQueue(): void {
    isPresented.current = false;
    expectsDismissEvent.current = false;
    queue.getState().remove(id);
  }

  return {
    isFirstInQueue,
    childQueue,
    modalProps: {
      // Told to dismiss a modal that presents another, iOS dismisses only that other one.
      isVisible: isVisible || hasOpenChild,
      onModalWillShow() {
        isPresented.current = true;
      },
      // On iOS, `onModalHide` comes before the view controller is dismissed, and `onDismiss` after.
      onShow() {
        expectsDismissEvent.current = Platform.OS === 'ios';
      },
      onModalHide() {
        if (!expectsDismissEvent.current) leaveQueue();
      },
      onDismiss() {
        if (expectsDismissEvent.current) leaveQueue();
      },
    },
  };
}
