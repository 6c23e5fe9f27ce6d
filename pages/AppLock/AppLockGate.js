import {useEffect} from 'react';
import {Keyboard, View} from 'react-native';
import {useAppLock, useIsAppLocked} from '../../logic/accounts/appLock.js';
import {useOverlayGroup} from '../../logic/app/overlays.js';
import {createThemedStyles} from '../../styles/theme.js';
import {LockScreen} from './LockScreen.js';

/** Hides `children` while locked. They stay laid out, so scroll positions and input survive. */
export function AppLockGate({children}) {
  const styles = useStyles();
  const {status} = useAppLock();
  const isLocked = useIsAppLocked();
  const {closeOverlays} = useOverlayGroup();

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      closeOverlays();
    }
  }, [closeOverlays, isLocked]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}>
        {children}
      </View>
      {status === 'locked' && <LockScreen />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: {backgroundColor: colors.page, flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
}));
