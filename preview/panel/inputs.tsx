/** The panel's labelled inputs. */
import type { ReactElement, ReactNode } from 'react';

type Props<T> = { label: ReactNode; value: T; onChange: (value: T) => void };

export function Switch({ label, value, onChange }: Props<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select<T extends string | number>({
  label,
  value,
  options,
  onChange,
}: Props<T> & { options: [T, string][] }): ReactElement {
  // A script can set a value that the list lacks.
  const all = options.some(([option]) => option === value)
    ? options
    : [...options, [value, String(value)] as [T, string]];
  return (
    <label className="field">
      {label}
      <select
        value={value}
        onChange={event => onChange(all[event.target.selectedIndex]?.[0] ?? value)}
      >
        {all.map(([option, words]) => (
          <option key={option} value={option}>
            {words}
          </option>
        ))}
      </select>
    </label>
  );
}
