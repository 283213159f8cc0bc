import { useState } from 'react';
import type { Measurements } from '../../../shared/api/generatedApi';
import {
  formatLengthValue,
  type LengthUnit,
  MEASUREMENT_NAMES,
  type MeasurementName,
  type ParsedLength,
  parseLength,
} from '../../../shared/utils/measurements';

export interface MeasurementsForm {
  getText(name: MeasurementName): string;
  getError(name: MeasurementName): string | undefined;
  setText(name: MeasurementName, text: string): void;
  /** Passes the valid fields to `onChange`. Returns false, and shows the errors, if any is invalid. */
  submit(): boolean;
}

/** Holds only the edited texts, so that a change of unit converts the other values exactly. */
export function useMeasurementsForm(
  value: Measurements | null,
  unit: LengthUnit,
  onChange: (value: Measurements | null) => void,
): MeasurementsForm {
  const [texts, setTexts] = useState<Partial<Record<MeasurementName, string>>>(
    {},
  );
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  function parseField(name: MeasurementName): ParsedLength {
    const text = texts[name];
    return text === undefined
      ? { valueMm: value?.[name] }
      : parseLength(text, unit);
  }

  function getText(name: MeasurementName): string {
    const valueMm = value?.[name];
    return texts[name] ?? (valueMm ? formatLengthValue(valueMm, unit) : '');
  }

  function submit(): boolean {
    const invalidNames = MEASUREMENT_NAMES.filter(
      name => parseField(name).error,
    );
    const entries = MEASUREMENT_NAMES.map(
      name =>
        [
          name,
          invalidNames.includes(name)
            ? value?.[name]
            : parseField(name).valueMm,
        ] as const,
    ).filter(([, valueMm]) => valueMm !== undefined);

    onChange(entries.length > 0 ? Object.fromEntries(entries) : null);
    setTexts(Object.fromEntries(invalidNames.map(name => [name, texts[name]])));
    setAreErrorsShown(invalidNames.length > 0);

    return invalidNames.length === 0;
  }

  return {
    getText,
    getError: name => (areErrorsShown ? parseField(name).error : undefined),
    setText: (name, text) =>
      setTexts(current => ({ ...current, [name]: text })),
    submit,
  };
}
