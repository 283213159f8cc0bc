import type { ReactElement } from 'react';
import {
  Button,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  type SheetState,
} from '../../../../design-system';
import { useListingOptions } from '../../../../hooks/useListingOptions';
import { useCountSearchResultsQuery } from '../../../../shared/api/generatedApi';
import { toOptions } from '../../../../shared/utils/itemLabels';
import {
  hasFilters,
  listAppliedFilters,
} from '../../../../shared/utils/searchFilters';
import { formatResultCount } from '../formatResultCount';
import { useFiltersWithFit } from '../useFiltersWithFit';
import {
  clearSection,
  type FilterEditorProps,
  type FilterSection,
  pickSection,
  SECTION_LABELS,
} from './filterSections';
import { SectionEditor } from './SectionEditor';

/** These get a sheet that fits their content. The others scroll in a tall one. */
const SHORT_SECTIONS: FilterSection[] = [
  'category',
  'condition',
  'price',
  'department',
];

interface SheetActionsProps extends Pick<FilterEditorProps, 'filters'> {
  isClearable: boolean;
  onClear(): void;
  onDone(): void;
}

function SheetActions({
  filters,
  isClearable,
  onClear,
  onDone,
}: SheetActionsProps): ReactElement {
  const { data: resultCount } = useCountSearchResultsQuery(
    useFiltersWithFit(filters),
  );

  return (
    <Row gap="sm">
      <Button
        label="Clear"
        variant="secondary"
        isDisabled={!isClearable}
        onPress={onClear}
        isFlexible
        style={{ flex: 0.45 }}
      />
      <Button
        label={`Show ${resultCount ? formatResultCount(resultCount) : 'items'}`}
        isFlexible
        onPress={onDone}
      />
    </Row>
  );
}

interface AllFiltersSheetProps extends SheetState, FilterEditorProps {
  onOpenSection(section: FilterSection): void;
}

export function AllFiltersSheet({
  filters,
  onChange,
  onOpenSection,
  ...sheet
}: AllFiltersSheetProps): ReactElement {
  const { currentData: options } = useListingOptions();

  function formatSectionValue(section: FilterSection): string {
    const applied = listAppliedFilters(pickSection(filters, section), options);
    return applied.map(filter => filter.label).join(', ') || 'Any';
  }

  return (
    <Sheet
      {...sheet}
      isTall
      title="Filters"
      footer={
        <SheetActions
          filters={filters}
          isClearable={hasFilters({ ...filters, query: undefined })}
          onClear={() => onChange({ query: filters.query })}
          onDone={sheet.onClose}
        />
      }
    >
      <ListGroup>
        {toOptions(SECTION_LABELS).map(({ value, label }) => (
          <ListRow
            key={value}
            title={label}
            value={formatSectionValue(value)}
            onPress={() => onOpenSection(value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface SectionSheetProps extends SheetState, FilterEditorProps {
  section: FilterSection;
  onDone(): void;
}

/** Each change applies at once, and the button shows its effect on the count. */
export function SectionSheet({
  section,
  filters,
  onChange,
  onDone,
  ...sheet
}: SectionSheetProps): ReactElement {
  const isTall = !SHORT_SECTIONS.includes(section);
  const actions = (
    <SheetActions
      filters={filters}
      isClearable={hasFilters(pickSection(filters, section))}
      onClear={() => onChange(clearSection(filters, section))}
      onDone={onDone}
    />
  );

  return (
    <Sheet
      {...sheet}
      isTall={isTall}
      title={SECTION_LABELS[section]}
      footer={isTall ? actions : undefined}
    >
      <SectionEditor section={section} filters={filters} onChange={onChange} />
      {!isTall && actions}
    </Sheet>
  );
}
