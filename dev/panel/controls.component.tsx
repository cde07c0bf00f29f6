import type { PropsWithChildren, ReactElement } from 'react';

export function PanelCard({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint: string }>): ReactElement {
  return (
    <section className="panel-card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <p className="hint">{hint}</p>
      </header>
      {children}
    </section>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <fieldset className="segmented-control">
      <legend>{label}</legend>
      <div>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </fieldset>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
