import type { StackNavigationOptions } from '@react-navigation/stack';

/** Each screen draws its own header, and scrolls inside a card of the window's height. */
export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
