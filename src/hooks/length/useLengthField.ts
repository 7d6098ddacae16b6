/** The state of a `LengthField`. Inside a sheet, call it in a component within the sheet. */
import { useState } from 'react';
import { formatDecimal, formatLengthMm } from '@/domain/units/formatting';
import { getLengthErrorMessage, LENGTH_EXAMPLES } from '@/domain/units/lengthMessages';
import {
  parseLengthInput,
  type LengthParseResult,
  type LengthReading,
  type LengthUnit,
} from '@/domain/units/parseLengthInput';
import { MM_PER_CM, type UnitFormat } from '@/domain/units/units';
import { useUnitFormat } from '@/hooks/storeHooks';

export type LengthFieldOptions = {
  /** The unit of a bare number in the imperial system. In the metric system it is centimetres. */
  imperialUnit?: 'in' | 'ft';
  /** For an offset, which unlike a size can be 0. */
  allowsZero?: boolean;
  /** Returns a message for a length that parses but that the caller cannot use. */
  findProblem?: (lengthMm: number) => string | null;
};

export type LengthFieldState = {
  text: string;
  /** Undefined once the text names its own unit. */
  visibleUnit: LengthUnit | undefined;
  /** Null while the text is not an acceptable length. */
  lengthMm: number | null;
  isEdited: boolean;
  hint: string;
  error: string | null;
  readings: LengthReading[];
  changeText: (text: string) => void;
  chooseReading: (reading: LengthReading) => void;
  /** Call on submit. Returns `lengthMm`, and shows the error when that is null. */
  resolveLength: () => number | null;
};

function createReading(lengthMm: number, format: UnitFormat): LengthReading {
  const text =
    format.unit === 'imperial'
      ? formatLengthMm(lengthMm, format)
      : formatDecimal(lengthMm / MM_PER_CM, 1).replace(/\.0$/, '');
  return { text, lengthMm };
}

/** Shows how the text was read. Three decimals resemble a thousands group, so they need a reason. */
function formatConfirmation(lengthMm: number, format: UnitFormat): string {
  const isWholeCm = Math.round(lengthMm) % MM_PER_CM === 0;
  return `= ${formatLengthMm(lengthMm, { ...format, precision: isWholeCm ? 2 : 3 })}`;
}

export function useLengthField(
  initialLengthMm: number | null,
  { imperialUnit = 'in', allowsZero, findProblem }: LengthFieldOptions = {},
): LengthFieldState {
  const format = useUnitFormat();
  const fieldUnit = format.unit === 'metric' ? 'cm' : imperialUnit;
  // Text that stands for an exact length. Parsing it would round that length to what is displayed.
  const [exactReading, setExactReading] = useState(() =>
    initialLengthMm === null ? null : createReading(initialLengthMm, format),
  );
  const [initialText] = useState(exactReading?.text ?? '');
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const result: LengthParseResult =
    text === exactReading?.text ? exactReading : parseLengthInput(text, fieldUnit, { allowsZero });
  const readings = 'readings' in result ? result.readings : [];
  const problem =
    'error' in result
      ? getLengthErrorMessage(result, format.unit)
      : (findProblem?.(result.lengthMm) ?? null);
  const lengthMm = 'error' in result || problem !== null ? null : result.lengthMm;

  return {
    text,
    lengthMm,
    readings,
    visibleUnit: /[a-z'"′″‘’“”]/i.test(text) ? undefined : fieldUnit,
    isEdited: text !== initialText,
    hint:
      'error' in result
        ? `For example ${LENGTH_EXAMPLES[format.unit]}`
        : formatConfirmation(result.lengthMm, format),
    error: wasSubmitted || readings.length > 0 ? problem : null,
    changeText(newText) {
      setText(newText);
      setWasSubmitted(false);
    },
    chooseReading(reading) {
      setExactReading(reading);
      setText(reading.text);
    },
    resolveLength() {
      setWasSubmitted(true);
      return lengthMm;
    },
  };
}
