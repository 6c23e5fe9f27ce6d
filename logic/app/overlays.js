import {
  createContext,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import {createOverlayGroup} from './overlayGroup.js';

const OverlayGroupContext = createContext(null);

export function OverlayGroupProvider({children}) {
  const [group] = useState(createOverlayGroup);
  return <OverlayGroupContext value={group}>{children}</OverlayGroupContext>;
}

export function useOverlayGroup() {
  return useContext(OverlayGroupContext);
}

/** Joins the group while mounted; true once it is this overlay's turn. */
export function useIsOverlayPresented({isUrgent, onClose}) {
  const group = useOverlayGroup();
  const [isPresented, setIsPresented] = useState(false);
  const handleClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    const overlay = {
      isUrgent,
      present: () => setIsPresented(true),
      close: () => handleClose(),
    };
    group.addOverlay(overlay);
    return () => group.removeOverlay(overlay);
  }, [group, isUrgent]);

  return isPresented;
}
