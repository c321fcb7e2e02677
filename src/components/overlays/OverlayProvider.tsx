import { createContext, Fragment, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '@/utils/useRequiredContext';

import { useToast } from './ToastProvider';
import { Column } from '../ui/Stack';

/** Renders an overlay until it calls `close`. Resolves to the value passed, which is undefined for a dismissal. */
type OpenOverlay = <Result>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

const OverlayContext = createContext<OpenOverlay | null>(null);

/** Overlays are ordinary views: native modals would sit above the app lock, and iOS cannot chain two at once. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<{ id: number; element: ReactNode }[]>([]);
  const lastId = useRef(0);
  const setToast = useToast();

  const openOverlay: OpenOverlay = useCallback(
    (render) => {
      Keyboard.dismiss();
      // An earlier action's Undo would cover the overlay, and seem to belong to it.
      setToast(undefined);
      const id = ++lastId.current;
      return new Promise((resolve) => {
        const element = render((result) => {
          setOverlays((current) => current.filter((overlay) => overlay.id !== id));
          resolve(result);
        });
        setOverlays((current) => [...current, { id, element }]);
      });
    },
    [setToast],
  );

  return (
    <OverlayContext value={openOverlay}>
      <Column isFlexible collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </Column>
      {overlays.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): OpenOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
