import { GOOD_RECEPTION, type FakeLocationState } from '../../fakes/fake-geolocation';
import { getPositionNorthOfStart, START_POSITION } from '../../sample-data/sample-places';
import type { PreviewPhone } from '../preview-host';
import { PermissionControl, SelectControl } from './SelectControl';

type StateOptions = Record<string, Partial<FakeLocationState>>;

const POSITIONS: StateOptions = {
  Lisbon: START_POSITION,
  '140 m north': getPositionNorthOfStart(140),
  '160 m north': getPositionNorthOfStart(160),
  '2 km north': getPositionNorthOfStart(2_000),
  Tokyo: { lat: 35.6595, lng: 139.7005 },
};

const CONDITIONS: StateOptions = {
  good: {},
  'slow (5 s)': { delayMs: 5_000 },
  'poor (250 m)': { accuracyMeters: 250 },
  'cached (10 min)': { ageMs: 600_000 },
  'times out': { delayMs: 60_000 },
  'no signal': { hasSignal: false },
  'approximate only': { isPrecise: false },
  'location off': { isEnabled: false },
};

export function LocationControls({ phone }: { phone: PreviewPhone }) {
  const { geolocation } = phone.fakes;
  return (
    <fieldset>
      <legend>Location</legend>
      <PermissionControl label="Permission" phone={phone} fake={geolocation} />
      <SelectControl
        label="Position"
        options={Object.keys(POSITIONS)}
        onChange={(name) => geolocation.setState({ ...POSITIONS[name] })}
      />
      <SelectControl
        label="Fix"
        options={Object.keys(CONDITIONS)}
        onChange={(name) => geolocation.setState({ ...GOOD_RECEPTION, ...CONDITIONS[name] })}
      />
    </fieldset>
  );
}
