import type { OpenPreview } from '../browser/open-preview';
import type { PhoneDriver } from '../browser/phone-driver';

export interface ScenarioContext extends OpenPreview {
  /** Saves the phone's screen as `<scenario>/<number>-<name>.png`. */
  capture(phone: PhoneDriver, name: string): Promise<void>;
  /** Saves the whole of a web page, opened at the phone's size. */
  captureWebPage(url: string, name: string): Promise<void>;
}

/** Each file in scenarios/ exports one as `scenario`. */
export interface Scenario {
  phoneCount: number;
  run(context: ScenarioContext): Promise<void>;
}
