import type { ReactElement } from 'react';

export function renderWorkbench(): ReactElement {
  return <iframe title="Rehang" src={location.href} />;
}
