import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { colors } from '../theme';
import { OverlayLayer, type OverlayContent } from './OverlayLayer';

interface OverlayProps extends OverlayContent {
  /** The accessible name. */
  title: string;
  /** Called for a tap outside, the Escape key and Android's back button. */
  onClose(): void;
}

/** Open overlays by id, in the order in which they opened. */
type Overlays = Map<string, OverlayProps>;

const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Shows all overlays in one native modal, because iOS cannot present a modal while it dismisses
 * another. Only the latest overlay is visible. Earlier ones keep their state.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  const topOverlay = [...overlays.values()].at(-1);
  return (
    <OverlayContext value={setOverlays}>
      {children}
      {topOverlay && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          aria-label={topOverlay.title}
          onRequestClose={topOverlay.onClose}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            {[...overlays].map(([id, overlay]) => (
              <OverlayLayer key={id} {...overlay} isTop={overlay === topOverlay} />
            ))}
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={topOverlay.onClose}
              style={StyleSheet.absoluteFill}
            />
          </KeyboardAvoidingView>
        </Modal>
      )}
    </OverlayContext>
  );
}

/** Renders its children in the `OverlayHost` while it is mounted. */
export function Overlay(props: OverlayProps): null {
  const id = useId();
  const setOverlays = useContext(OverlayContext)!;
  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, props));
  }, [id, props, setOverlays]);
  useLayoutEffect(() => {
    return () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id)));
  }, [id, setOverlays]);
  return null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
