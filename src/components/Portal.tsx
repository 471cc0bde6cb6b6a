import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface PortalProps {
  children: ReactNode;
}

type Layers = Record<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('Portal must be rendered inside PortalHost.');
});

/**
 * Stacks sheets and alerts over its children in mount order, and exposes only the top layer to
 * screen readers. It replaces Modal, because iOS cannot present two sibling Modals at once.
 */
export function PortalHost({ children }: PortalProps) {
  const [layers, setLayers] = useState<Layers>({});
  const layerIds = Object.keys(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={layerIds.length > 0} style={styles.content}>
        {children}
      </View>
      {layerIds.map((layerId) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={layerId !== layerIds.at(-1)}
          style={styles.layer}
        >
          {layers[layerId]}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** children read the contexts above PortalHost, not those of the screen that renders Portal. */
export function Portal({ children }: PortalProps) {
  const setLayers = useContext(SetLayersContext);
  const layerId = useId();

  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [layerId]: children }));
  }, [children, layerId, setLayers]);

  useLayoutEffect(
    () => () =>
      setLayers((layers) =>
        Object.fromEntries(Object.entries(layers).filter(([id]) => id !== layerId)),
      ),
    [layerId, setLayers],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
