import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

export const PAGE_PATH_PREFIX = '/dev/hosted';

/** Test values that one tap copies into the fields. */
export interface Preset {
  label: string;
  detail: string;
  values: Record<string, string>;
}

export interface PageContent {
  title: string;
  description: string;
  summary?: { label: string; value: string };
  steps?: string[];
  fields?: { name: string; label: string; isHalfWidth?: boolean }[];
  presets?: Preset[];
  /** The pressed button's `value` is submitted as `outcome`. */
  buttons?: { label: string; value?: string }[];
  /** Returns the user to the app as soon as the page loads. */
  isFinished?: boolean;
}

const fillTemplate = Handlebars.compile(
  readFileSync(new URL('page.html.tmpl', import.meta.url), 'utf8'),
);

export function renderPage(
  content: PageContent,
  values: Record<string, string | undefined> = {},
  errors: Record<string, string | undefined> = {},
): string {
  return fillTemplate({
    ...content,
    assetPath: `${PAGE_PATH_PREFIX}/assets`,
    fields: content.fields?.map(field => ({
      ...field,
      value: values[field.name],
      error: errors[field.name],
    })),
    presets: content.presets?.map(preset => ({
      ...preset,
      values: JSON.stringify(preset.values),
    })),
  });
}
