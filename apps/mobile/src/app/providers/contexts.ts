import { DEFAULT_CARD_THEME, type CardTheme } from '@wellmet/core';
import { createContext, useContext, type Context } from 'react';
import type { Account } from '../../client/account/account';
import type { Services } from '../../client/services/services';
import type { Session } from '../../client/session/session';

export const ServicesContext = createContext<Services | null>(null);
export const AppSessionContext = createContext<Session | null>(null);
export const OpenAccountContext = createContext<Account | null>(null);
export const CardThemeContext = createContext(DEFAULT_CARD_THEME);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAppSession(): Session {
  return useRequiredContext(AppSessionContext, 'AppSessionContext');
}

/** Only while a user is signed in. */
export function useAccount(): Account {
  return useRequiredContext(OpenAccountContext, 'OpenAccountContext');
}

/** The theme of the enclosing <Screen>, or else the user's own. */
export function useCardTheme(): CardTheme {
  return useContext(CardThemeContext);
}
