import type { DateTimeInputProps } from '@wellmet/mobile/src/client/services/date-time-input';
import type { QrScannerProps } from '@wellmet/mobile/src/client/services/qr-scanner';
import { useEffect, type ComponentType } from 'react';

export interface FakeNativeView<Props> {
  Component: ComponentType<Props>;
  /** The props of each mounted instance. */
  mountedProps: Set<Props>;
  /** Throws unless exactly one instance is mounted. */
  getProps(): Props;
}

function createFakeNativeView<Props extends object>(viewName: string): FakeNativeView<Props> {
  const mountedProps = new Set<Props>();
  return {
    mountedProps,
    Component: function FakeView(props) {
      useEffect(() => {
        mountedProps.add(props);
        return () => void mountedProps.delete(props);
      }, [props]);
      return null;
    },
    getProps() {
      const [props] = mountedProps;
      if (!props || mountedProps.size > 1)
        throw new Error(`expected 1 mounted ${viewName}, found ${mountedProps.size}`);
      return props;
    },
  };
}

export const createFakeQrScanner = () => createFakeNativeView<QrScannerProps>('QrScanner');
export const createFakeDateTimeInput = () =>
  createFakeNativeView<DateTimeInputProps>('DateTimeInput');
