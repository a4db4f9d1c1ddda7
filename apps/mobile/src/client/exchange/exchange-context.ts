import type { CentralContext } from '../nearby/open-peer-session';
import type { ExchangeCodes } from './exchange-codes';
import type { ExchangeRecorder } from './exchange-recorder';
import type { OutgoingCard } from './outgoing-card';
import type { ExchangeResult } from './save-exchanged-card';

/** What became of a card from someone who scanned this phone's code. */
export type IncomingExchange = ExchangeResult | { outcome: 'failed'; error: unknown };

/** The state that the scanner's and the issuer's workflows share on one phone. */
export interface ExchangeContext extends CentralContext {
  codes: ExchangeCodes;
  recorder: ExchangeRecorder;
  readOutgoingCard(): Promise<OutgoingCard>;
  reportIncomingExchange(exchange: IncomingExchange): void;
}
