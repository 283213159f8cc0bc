import { type ReactElement, useState } from 'react';
import { useSheet } from '../../../../design-system';
import type { FilterEditorProps, FilterSection } from './filterSections';
import { AllFiltersSheet, SectionSheet } from './FilterSheets';

interface FilterSheets {
  openAll(): void;
  openSection(section: FilterSection): void;
  sheets: ReactElement;
}

export function useFilterSheets(editor: FilterEditorProps): FilterSheets {
  const allSheet = useSheet();
  const sectionSheet = useSheet();
  const [section, setSection] = useState<FilterSection>('category');

  function openSection(nextSection: FilterSection): void {
    setSection(nextSection);
    sectionSheet.open();
  }

  function closeSheets(): void {
    sectionSheet.onClose();
    allSheet.onClose();
  }

  return {
    openAll: allSheet.open,
    openSection,
    sheets: (
      <>
        <AllFiltersSheet
          {...allSheet}
          {...editor}
          onOpenSection={openSection}
        />
        <SectionSheet
          {...sectionSheet}
          {...editor}
          section={section}
          onDone={closeSheets}
        />
      </>
    ),
  };
}
