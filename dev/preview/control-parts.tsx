import type { PropsWithChildren } from 'react';

import { type PreviewSettings, usePreviewSettings } from './preview-settings';

type BooleanSetting = {
  [Name in keyof PreviewSettings]: PreviewSettings[Name] extends boolean ? Name : never;
}[keyof PreviewSettings];

export function ControlCard({ title, note, children }: PropsWithChildren<{ title: string; note?: string }>) {
  return (
    <section className="card" aria-label={title}>
      <div className="row">
        <h2>{title}</h2>
        <small>{note}</small>
      </div>
      {children}
    </section>
  );
}

export function SettingSwitch({ name, label }: { name: BooleanSetting; label: string }) {
  const isOn = usePreviewSettings((settings) => settings[name]);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => usePreviewSettings.setState({ [name]: !isOn })}
      />
    </label>
  );
}

/** One radio button of the setting `name`. */
export function SettingOption<Name extends keyof PreviewSettings>({
  name,
  value,
  children,
}: PropsWithChildren<{ name: Name; value: PreviewSettings[Name] }>) {
  const isSelected = usePreviewSettings((settings) => settings[name] === value);
  return (
    <label className="option">
      <input
        type="radio"
        name={name}
        checked={isSelected}
        onChange={() => usePreviewSettings.setState({ [name]: value })}
      />
      {children}
    </label>
  );
}
