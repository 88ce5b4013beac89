import { QueryClient } from '@tanstack/react-query';

// Most queries read the device's SQLite copy, so none may pause for the network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
