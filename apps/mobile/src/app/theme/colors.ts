export const colors = {
  text: '#FFFFFF',
  textMuted: '#D6D0E0',
  textError: '#FFC2BD',
  textWarning: '#FFE0A3',
  textSuccess: '#A9F0C8',
  /** Only inside an input, whose background is darker than the screen's. */
  textPlaceholder: '#B3ACC2',
  textOnLight: '#181036',
  light: '#FFFFFF',
  surface: 'rgba(0, 0, 0, 0.6)',
  surfaceSubtle: 'rgba(0, 0, 0, 0.4)',
  /** Darkens the blur of a card on iOS. */
  surfaceTint: 'rgba(0, 0, 0, 0.3)',
  /** Opaque, for content that covers other content: dialogs, sheets and toasts. */
  surfaceRaised: '#1C162E',
  highlight: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.1)',
  borderStrong: 'rgba(255, 255, 255, 0.2)',
  borderFocused: 'rgba(255, 255, 255, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  qrModule: '#0B0718',
  transparent: 'transparent',
} as const;

/** Appends an alpha channel to a "#RRGGBB" colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The opacity of the theme's accent in the middle of the screen's gradient. */
export const GRADIENT_ACCENT_OPACITY = 0.4;
