import { type ReactElement, useState } from 'react';
import {
  Chip,
  ChipRow,
  Column,
  Row,
  Text,
  TextField,
} from '../../../../design-system';
import {
  formatPriceInput,
  formatShortPrice,
  parsePrice,
} from '../../../../shared/utils/price';
import type { FilterEditorProps } from './filterSections';

const PRESET_MAX_PRICES_MINOR = [1000, 2500, 5000];

interface PriceBoundFieldProps {
  label: string;
  amountMinor: number | undefined;
  error?: string;
  onChange(amountMinor: number | undefined): void;
}

function PriceBoundField({
  label,
  amountMinor,
  error,
  onChange,
}: PriceBoundFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const typedPrice = parsePrice(typedText);
  // A preset or "Clear" changes the amount, which then replaces the typed text.
  const isTypedTextCurrent = typedPrice.amountMinor === amountMinor;
  const amountText =
    amountMinor === undefined ? '' : formatPriceInput(amountMinor);

  return (
    <Column isFlexible>
      <TextField
        label={label}
        value={isTypedTextCurrent ? typedText : amountText}
        error={(isTypedTextCurrent && typedText && typedPrice.error) || error}
        placeholder="Any"
        inputMode="decimal"
        leading={<Text color="textSecondary">£</Text>}
        onChangeText={text => {
          setTypedText(text);
          onChange(parsePrice(text).amountMinor);
        }}
      />
    </Column>
  );
}

export function PriceFilter({
  filters,
  onChange,
}: FilterEditorProps): ReactElement {
  const { minPriceMinor, maxPriceMinor } = filters;
  const isReversed = (minPriceMinor ?? 0) > (maxPriceMinor ?? Infinity);

  return (
    <>
      <Row gap="md" align="flex-start">
        <PriceBoundField
          label="Minimum"
          amountMinor={minPriceMinor}
          onChange={amount => onChange({ ...filters, minPriceMinor: amount })}
        />
        <PriceBoundField
          label="Maximum"
          amountMinor={maxPriceMinor}
          error={isReversed ? 'This is below your minimum.' : undefined}
          onChange={amount => onChange({ ...filters, maxPriceMinor: amount })}
        />
      </Row>
      <ChipRow isWrapping>
        {PRESET_MAX_PRICES_MINOR.map(amount => (
          <Chip
            key={amount}
            label={`Up to ${formatShortPrice(amount)}`}
            isSelected={amount === maxPriceMinor}
            onPress={() =>
              onChange({
                ...filters,
                maxPriceMinor: amount === maxPriceMinor ? undefined : amount,
              })
            }
          />
        ))}
      </ChipRow>
      <Text variant="caption" color="textSecondary">
        Prices are for the item, before delivery and buyer protection.
      </Text>
    </>
  );
}
