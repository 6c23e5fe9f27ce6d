export function AppLockProvider({children}) {
  return children;
}

export function useIsAppLocked() {
  return false;
}
