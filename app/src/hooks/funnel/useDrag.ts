import { useEffect, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { DragController, type Drag } from './dragController';

export function useDragController(): DragController {
  const [controller] = useState(() => new DragController());

  // A browser would take the moving finger for a scroll, and cancel the drag.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const holdStill = (event: Event) => {
      if (controller.current && event.cancelable) event.preventDefault();
    };
    const events = ['touchmove', 'contextmenu'];
    events.forEach(name => document.addEventListener(name, holdStill, { passive: false }));
    return () => events.forEach(name => document.removeEventListener(name, holdStill));
  }, [controller]);

  return controller;
}

/** Renders again only when the picked part of the drag changes. */
export function useDrag<T>(controller: DragController, pick: (drag: Drag | null) => T): T {
  return useSyncExternalStore(controller.subscribe, () => pick(controller.current));
}
