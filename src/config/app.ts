import packageJson from '../../package.json';

export const APP_NAME = 'Cambiata';
export const APP_SUBTITLE = 'Counterpoint Tutor';
export const APP_VERSION = packageJson.version;

/** The cambiata in diamond noteheads, as SVG path data on a square of `size`. */
export const APP_MARK = {
  size: 120,
  cornerRadius: 28,
  staffPath: 'M18 40H102M18 60H102M18 80H102',
  staffStrokeWidth: 1.6,
  staffOpacity: 0.3,
  openNotesPath:
    'M31 31L38.5 40L31 49L23.5 40ZM70 61L77.5 70L70 79L62.5 70ZM89.5 51L97 60L89.5 69L82 60Z',
  filledNotePath: 'M50.5 41L58 50L50.5 59L43 50Z',
  noteStrokeWidth: 3.6,
};
