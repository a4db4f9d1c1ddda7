import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext, useServices } from './contexts';

interface IncomingUrl {
  url: string | null;
  clearUrl(): void;
}

const IncomingUrlContext = createContext<IncomingUrl | null>(null);

export function useIncomingUrl(): IncomingUrl {
  return useRequiredContext(IncomingUrlContext, 'IncomingUrlContext');
}

/** Holds the URL that opened the app until it is handled, which may be after sign-in and setup. */
export function IncomingUrlProvider({ children }: { children: ReactNode }) {
  const { linking } = useServices();
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    void linking.getInitialUrl().then((initialUrl) => setUrl((current) => current ?? initialUrl));
    return linking.onUrl(setUrl);
  }, [linking]);

  const value = useMemo(() => ({ url, clearUrl: () => setUrl(null) }), [url]);
  return <IncomingUrlContext value={value}>{children}</IncomingUrlContext>;
}
