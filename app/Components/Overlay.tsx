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

import { CoverableView } from './CoverableView';

type Overlays = Record<string, ReactNode>;

const [OverlayContext, useSetOverlays] =
  createRequiredContext<Dispatch<SetStateAction<Overlays>>>('OverlayContext');

/** Draws every `Overlay` among `children` above them, and hides them from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>({});
  return (
    <OverlayContext value={setOverlays}>
      <CoverableView isCovered={Object.keys(overlays).length > 0}>{children}</CoverableView>
      {Object.entries(overlays).map(([id, content]) => (
        <View key={id} style={StyleSheet.absoluteFill}>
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
