import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

/** The HTTP client knows when the device is offline, and a failure must show within one timeout. */
const AT_ONCE = { networkMode: 'always', retry: false } as const;

/** What the server said lasts as long as the screen, so it never reaches another child or account. */
export function ServerData({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: AT_ONCE, mutations: AT_ONCE } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
