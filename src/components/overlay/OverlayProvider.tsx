import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, View} from 'react-native';
import {createRequiredContext} from '../../shared/utils/createRequiredContext';
import {layout} from '../../styles/layout';
import {OverlayLayer} from './OverlayLayer';
import {useHideToast} from './ToastProvider';

type RenderOverlay = (close: () => void) => ReactElement;

interface Overlay {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

const [OverlayContext, useOpenOverlay] =
  createRequiredContext<(render: RenderOverlay) => () => void>(
    'OverlayContext',
  );

/**
 * Renders a stack of sheets and dialogs above the navigator. It replaces React Native's Modal, which
 * on iOS cannot present one modal while it dismisses another.
 */
export const OverlayProvider = ({children}: {children: ReactNode}) => {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextId = useRef(0);
  const hideToast = useHideToast();

  const openOverlay = useCallback(
    (render: RenderOverlay) => {
      const id = nextId.current++;
      const close = () =>
        setOverlays(current =>
          current.map(overlay =>
            overlay.id === id ? {...overlay, isClosing: true} : overlay,
          ),
        );
      const element = render(close);
      Keyboard.dismiss();
      // The previous action's toast would cover the overlay's fields.
      hideToast();
      setOverlays(current => [...current, {id, element, isClosing: false}]);
      return close;
    },
    [hideToast],
  );

  const removeOverlay = useCallback(
    (id: number) =>
      setOverlays(current => current.filter(overlay => overlay.id !== id)),
    [],
  );

  const topOverlay = overlays.filter(overlay => !overlay.isClosing).at(-1);
  return (
    <OverlayContext value={openOverlay}>
      <View
        aria-hidden={topOverlay !== undefined}
        collapsable={false}
        style={layout.fill}>
        {children}
      </View>
      {overlays.map(({id, element, isClosing}) => (
        <OverlayLayer
          key={id}
          id={id}
          isTop={id === topOverlay?.id}
          isClosing={isClosing}
          onClosed={removeOverlay}>
          {element}
        </OverlayLayer>
      ))}
    </OverlayContext>
  );
};

/**
 * Returns `openOverlay(close => <SomeSheet onClose={close} />)`. The element is created once, so a
 * sheet that needs live data must query it. The overlay closes when the calling component unmounts.
 */
export const useOverlay = () => {
  const openOverlay = useOpenOverlay();
  const closeLatest = useRef<() => void>(undefined);
  useEffect(() => () => closeLatest.current?.(), []);
  return useCallback(
    (render: RenderOverlay) => {
      closeLatest.current = openOverlay(render);
    },
    [openOverlay],
  );
};
