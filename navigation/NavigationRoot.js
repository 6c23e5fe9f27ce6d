import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useAccount} from '../logic/app/session.js';
import {useTheme} from '../styles/theme.js';

export function NavigationRoot({children}) {
  const {name, colors} = useTheme();
  const account = useAccount();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [name, colors],
  );

  // The key discards all screen state and query observers between accounts.
  return (
    <NavigationContainer key={account?.userId} theme={theme}>
      {children}
    </NavigationContainer>
  );
}
