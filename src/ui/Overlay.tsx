import {
  createContext,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './use-announcement';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export interface OverlayProps {
  label: string;
  /** Called by Android's back button while this overlay is topmost. */
  onClose: () => void;
  /**
   * Wraps this overlay and those nested in it in context providers. A nested overlay is rendered by
   * its parent overlay, so it cannot read any other provider that is mounted between the two.
   */
  renderProviders?: (content: ReactNode) => ReactNode;
  children: ReactNode;
}

interface LayerHandle {
  closeTopLayer: () => void;
}

interface NestedLayer {
  id: string;
  props: OverlayProps;
}

const SetNestedLayerContext = createContext<((layer: NestedLayer | null) => void) | null>(null);

/** Renders `children`, and above them the overlay that is nested in them, if any. */
function Layer({
  ref,
  onClose,
  renderProviders,
  children,
}: OverlayProps & { ref: Ref<LayerHandle> }) {
  const [nestedLayer, setNestedLayer] = useState<NestedLayer | null>(null);
  const nestedLayerRef = useRef<LayerHandle>(null);

  useImperativeHandle(ref, () => ({
    closeTopLayer() {
      if (nestedLayerRef.current) nestedLayerRef.current.closeTopLayer();
      else onClose();
    },
  }));

  const content = (
    <View style={styles.fill}>
      {/* Without `collapsable`, a change of `aria-hidden` would reparent the native children. */}
      <View collapsable={false} aria-hidden={nestedLayer !== null} style={styles.fill}>
        <SetNestedLayerContext value={setNestedLayer}>{children}</SetNestedLayerContext>
      </View>
      {nestedLayer && (
        <View role="dialog" aria-label={nestedLayer.props.label} style={StyleSheet.absoluteFill}>
          <Layer key={nestedLayer.id} ref={nestedLayerRef} {...nestedLayer.props} />
        </View>
      )}
    </View>
  );
  return renderProviders ? renderProviders(content) : content;
}

function NestedOverlay(props: OverlayProps) {
  const id = useId();
  const setNestedLayer = use(SetNestedLayerContext);

  useAnnouncement(props.label);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    setNestedLayer?.({ id, props });
    return () => setNestedLayer?.(null);
  }, [setNestedLayer, id, props]);

  return null;
}

function RootOverlay(props: OverlayProps) {
  const layerRef = useRef<LayerHandle>(null);
  const closeTopLayer = () => layerRef.current?.closeTopLayer();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={props.label}
      onRequestClose={closeTopLayer}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.fill}
        onAccessibilityEscape={closeTopLayer}
      >
        <Layer ref={layerRef} {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * Covers the window while it is mounted. Overlays among its descendants share its native `Modal`,
 * because iOS can leave an empty modal that blocks all touches when two close or swap in one commit.
 */
export function Overlay(props: OverlayProps) {
  const isNested = use(SetNestedLayerContext) !== null;
  return isNested ? <NestedOverlay {...props} /> : <RootOverlay {...props} />;
}
