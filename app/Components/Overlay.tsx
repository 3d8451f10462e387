import { createRequiredContext } from '@Contexts/createRequiredContext';
import {
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Overlays = Record<string, ReactNode>;

const [OverlayContext, useSetOverlays] =
  createRequiredContext<Dispatch<SetStateAction<Overlays>>>('OverlayContext');

/** Draws every `Overlay` among `children` above them. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>({});
  return (
    <OverlayContext value={setOverlays}>
      {children}
      {Object.entries(overlays).map(([id, content]) => (
        <View key={id} aria-modal style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Covers the window without a native modal. `children` get the host's contexts, not the route's. */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const setOverlays = useSetOverlays();

  useLayoutEffect(
    () => setOverlays((overlays) => ({ ...overlays, [id]: children })),
    [children, id, setOverlays],
  );
  useLayoutEffect(
    () => () => setOverlays(({ [id]: _removed, ...others }) => others),
    [id, setOverlays],
  );

  return null;
}
