import type { FakePermission } from '../../fakes/fake-permission';
import type { PreviewPhone } from '../preview-host';

interface SelectControlProps<Option extends string> {
  label: string;
  /** The first is selected initially. */
  options: readonly Option[];
  onChange(option: Option): void;
}

export function SelectControl<Option extends string>({
  label,
  options,
  onChange,
}: SelectControlProps<Option>) {
  return (
    <label>
      {label}{' '}
      <select onChange={(event) => onChange(event.target.value as Option)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** Changes a permission as system Settings does: the app learns of it when it becomes active. */
export function PermissionControl({
  label,
  phone,
  fake,
}: {
  label: string;
  phone: PreviewPhone;
  fake: FakePermission;
}) {
  return (
    <SelectControl
      label={label}
      options={['granted', 'undetermined', 'denied', 'blocked']}
      onChange={(status) => {
        Object.assign(fake.permission, {
          status,
          answer: status === 'denied' ? 'denied' : 'granted',
        });
        phone.fakes.appLifecycle.setState('inactive');
        setTimeout(() => phone.fakes.appLifecycle.setState('active'));
      }}
    />
  );
}
