import { fireEvent } from '@testing-library/react-native';
import type { FakePhone } from '@wellmet/dev/fakes/fake-phone';
import QrCodeSvg from 'react-native-qrcode-svg';

const PRESSABLE_ROLES = /^(button|tab|switch|checkbox|radio|link)$/;

/** What a user does with one phone. Each action resolves once the app has reacted. */
export function createUserActions(fakes: FakePhone, getScreen, runAction) {
  return {
    /** Presses the control with this label or text. Of several, the topmost dialog's wins. */
    press(name: string | RegExp) {
      const controls = getScreen().getAllByRole(PRESSABLE_ROLES, { name });
      const overlay = getScreen().queryAllByTestId('overlay-panel').at(-1);
      const control = controls.findLast(
        (candidate) => !overlay || overlay.findAll((node) => node === candidate).length > 0,
      );
      if (!control) throw new Error(`control ${name} is covered by a dialog`);
      return runAction(() => void fireEvent.press(control));
    },
    fill(label: string, text: string) {
      const input = getScreen().getAllByLabelText(label).at(-1);
      return runAction(() => void fireEvent.changeText(input, text));
    },
    /** The text of the QR code on screen. */
    readQrCode: (): string => getScreen().getByTestId('qr-code').findByType(QrCodeSvg).props.value,
    /** Shows `text` to the open camera. */
    scanText: (text: string) => runAction(() => void fakes.qrScanner.getProps().onScan(text)),
    /** Answers the open date or time picker. */
    pickDateTime: (value: Date) =>
      runAction(() => {
        const { onChange, onClose } = fakes.dateTimeInput.getProps();
        onClose();
        onChange(value);
      }),
  };
}
