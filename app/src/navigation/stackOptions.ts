import type { StackNavigationOptions } from '@react-navigation/stack';

export const stackOptions: StackNavigationOptions = {
  // Screens draw their own large titles.
  headerShown: false,
  // Without it a card grows with its content on the web, and the page scrolls instead of the list.
  cardStyle: { flex: 1 },
};
