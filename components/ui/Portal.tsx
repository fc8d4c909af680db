import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

type PortalNodes = Record<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<PortalNodes>> | undefined>(undefined);

/** Draws portal content above `children`, and hides `children` from screen readers meanwhile. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [nodes, setNodes] = useState<PortalNodes>({});
  const entries = Object.entries(nodes);
  return (
    <PortalContext value={setNodes}>
      <View collapsable={false} aria-hidden={entries.length > 0} style={{ flex: 1 }}>
        {children}
      </View>
      {entries.map(([id, node]) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </PortalContext>
  );
}

/** Renders `children` in the nearest `PortalHost`, outside the calling screen's contexts. */
export function Portal({ children }: { children: ReactNode }): null {
  const setNodes = use(PortalContext);
  if (!setNodes) throw new Error('Portal requires a PortalHost ancestor');
  const id = useId();

  useLayoutEffect(() => {
    setNodes((nodes) => ({ ...nodes, [id]: children }));
  }, [setNodes, id, children]);

  useLayoutEffect(
    () => () =>
      setNodes((nodes) =>
        Object.fromEntries(Object.entries(nodes).filter(([nodeId]) => nodeId !== id)),
      ),
    [setNodes, id],
  );

  return null;
}
