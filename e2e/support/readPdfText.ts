import { createRequire } from 'node:module';
import { join } from 'node:path';

// The app's unpdf is for the browser preview and needs Node 22. The server's runs on Node 20.
const { extractText } = createRequire(
  join(__dirname, '../../server/package.json'),
)('unpdf');

export async function readPdfText(url: string): Promise<string> {
  const response = await fetch(url);
  const bytes = new Uint8Array(await response.arrayBuffer());

  return (await extractText(bytes, { mergePages: true })).text;
}
