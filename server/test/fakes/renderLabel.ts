import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import bwipjs from 'bwip-js';
import PDFDocument from 'pdfkit';
import type { PostalAddress } from '../../src/modules/addresses/schemas.ts';
import type { LabelRequest } from '../../src/providers/CourierProvider.ts';

// pdfkit's built-in fonts lack Polish, Welsh and Cyrillic letters.
const { resolve } = createRequire(import.meta.url);
const REGULAR_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

/** 4 × 6 inches, in points. */
const PAGE_WIDTH = 288;
const PAGE_HEIGHT = 432;
const BORDER = 8;
const LEFT = 18;
const TEXT_WIDTH = PAGE_WIDTH - 2 * LEFT;
const MIN_FONT_SIZE = 6;

const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f|\u20e3/gu;

/** A run of characters outside the Latin, Greek and Cyrillic that the font covers. */
const UNPRINTABLE_PATTERN =
  /(?:[^\n -~\u00a0-\u02bc\u0370-\u04ff\u1e00-\u1ef9\u2010-\u2027€] *)+(?<! )/gu;

interface TextBox {
  top: number;
  height: number;
  fontSize: number;
  font?: string;
  align?: 'center' | 'right';
}

// prettier-ignore
const TEXT_BOXES = {
  logo: { top: 14, height: 28, fontSize: 22, font: BOLD_FONT },
  testNotice: { top: 43, height: 12, fontSize: 8 },
  service: { top: 21, height: 30, fontSize: 11, font: BOLD_FONT, align: 'right' },
  recipientHeading: { top: 66, height: 12, fontSize: 8, font: BOLD_FONT },
  recipient: { top: 81, height: 86, fontSize: 17 },
  postcode: { top: 170, height: 36, fontSize: 28, font: BOLD_FONT },
  trackingNo: { top: 300, height: 18, fontSize: 13, font: BOLD_FONT, align: 'center' },
  senderHeading: { top: 329, height: 12, fontSize: 8, font: BOLD_FONT },
  sender: { top: 342, height: 38, fontSize: 10 },
  contents: { top: 392, height: 28, fontSize: 9 },
} satisfies Record<string, TextBox>;

/** The font would draw an empty box for each character that it lacks. */
function toPrintableText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EMOJI_PATTERN, '')
    .replace(UNPRINTABLE_PATTERN, '[not printable]')
    .replace(/ +/g, ' ');
}

/** Shrinks the text until it fits the box. */
function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  { top, height, fontSize, font = REGULAR_FONT, align }: TextBox,
): void {
  const printableText = toPrintableText(text);
  const options = { width: TEXT_WIDTH, align };
  let size = fontSize;
  document.font(font).fontSize(size);

  while (
    size > MIN_FONT_SIZE &&
    document.heightOfString(printableText, options) > height
  ) {
    size -= 0.5;
    document.fontSize(size);
  }

  document.text(printableText, LEFT, top, { ...options, height });
}

function getAddressLines(address: PostalAddress): string[] {
  const { fullName, line1, line2, city } = address;
  return [fullName, line1, line2, city].filter(line => line !== null);
}

function drawFrame(document: PDFKit.PDFDocument): void {
  const width = PAGE_WIDTH - 2 * BORDER;
  document.lineWidth(1.5).rect(BORDER, BORDER, width, PAGE_HEIGHT - 2 * BORDER);

  for (const top of [58, 210, 322, 384]) {
    document.moveTo(BORDER, top).lineTo(BORDER + width, top);
  }

  document.stroke();
}

export async function renderLabel(
  { reference, parcelSize, description, sender, recipient }: LabelRequest,
  trackingNo: string,
): Promise<Buffer> {
  const texts: Record<keyof typeof TEXT_BOXES, string> = {
    logo: 'rehang',
    testNotice: 'Test label, not valid for postage',
    service: `PREPAID\n${parcelSize.toUpperCase()} PARCEL`,
    recipientHeading: 'DELIVER TO',
    recipient: getAddressLines(recipient).join('\n'),
    postcode: recipient.postcode,
    trackingNo,
    senderHeading: 'RETURN TO',
    sender: [...getAddressLines(sender), sender.postcode].join(', '),
    contents: `Order ${reference} · ${description}`,
  };
  const barcode = await bwipjs.toBuffer({
    bcid: 'code128',
    text: trackingNo,
    scaleX: 4,
    scaleY: 1,
  });
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    info: { Title: `Postage label ${trackingNo}` },
  });

  drawFrame(document);
  document.image(barcode, 36, 222, { width: PAGE_WIDTH - 72, height: 72 });

  for (const [name, text] of Object.entries(texts)) {
    drawText(document, text, TEXT_BOXES[name as keyof typeof TEXT_BOXES]);
  }

  document.end();
  return buffer(document);
}
