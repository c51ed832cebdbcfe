import type { BusinessViewModel, LogoViewModel } from './businessViewModel';
import { html, type Html } from './html';
import { type Block, createSpacer, joinBlocks } from './pagination';
import { estimateTextHeight, FONTS } from './textMetrics';

const TITLE_COLUMN_WIDTH = 170;
const LOGO_GAP = 12;
const HEADER_MARGIN = 24;

interface DocumentHeader {
  business: BusinessViewModel;
  /** The kind of document, such as "Receipt". */
  title: string;
  subtitleLines: readonly string[];
}

/** The top of the first page: logo and business details, and the title. */
export function createBusinessHeader(
  { business, title, subtitleLines }: DocumentHeader,
  contentWidth: number,
): Block {
  const businessColumn = createBusinessColumn(
    business,
    contentWidth - TITLE_COLUMN_WIDTH,
  );
  const titleColumn = createTextColumn(
    title,
    subtitleLines,
    TITLE_COLUMN_WIDTH,
  );
  const header: Block = {
    content: html`<header class="columns">
      <div>${businessColumn.content}</div>
      <div class="right">${titleColumn.content}</div>
    </header>`,
    height: Math.max(businessColumn.height, titleColumn.height),
  };
  return joinBlocks([header, createSpacer(HEADER_MARGIN)]);
}

/** The top of later pages. `reference` names the document in one short line. */
export function createRunningHeader(
  businessName: string,
  reference: string,
  contentWidth: number,
): Block {
  const nameWidth = contentWidth / 2;
  const header: Block = {
    content: html`<header class="columns">
      <p class="strong" style="width: ${nameWidth}pt">
        <bdi>${businessName}</bdi>
      </p>
      <p class="muted">${reference}</p>
    </header>`,
    height: estimateTextHeight(businessName, FONTS.body, nameWidth),
  };
  return joinBlocks([header, createSpacer(HEADER_MARGIN / 2)]);
}

function createBusinessColumn(
  { name, detailLines, logo }: BusinessViewModel,
  width: number,
): Block {
  if (logo === null) {
    return createTextColumn(name, detailLines, width);
  }
  if (logo.position === 'above') {
    return joinBlocks([
      { content: renderLogo(logo), height: logo.height },
      createSpacer(LOGO_GAP),
      createTextColumn(name, detailLines, width),
    ]);
  }
  const text = createTextColumn(
    name,
    detailLines,
    width - logo.width - LOGO_GAP,
  );
  return {
    content: html`<div class="columns" style="width: ${width}pt">
      ${renderLogo(logo)}
      <div style="align-self: center">${text.content}</div>
    </div>`,
    height: Math.max(logo.height, text.height),
  };
}

function createTextColumn(
  heading: string,
  lines: readonly string[],
  width: number,
): Block {
  return {
    content: html`<div style="width: ${width}pt">
      <h2 class="heading"><bdi>${heading}</bdi></h2>
      ${lines.map(line => html`<p class="muted"><bdi>${line}</bdi></p>`)}
    </div>`,
    height: lines.reduce(
      (sum, line) => sum + estimateTextHeight(line, FONTS.body, width),
      estimateTextHeight(heading, FONTS.heading, width),
    ),
  };
}

function renderLogo({ dataUri, width, height }: LogoViewModel): Html {
  return html`<img
    alt=""
    src="${dataUri}"
    style="display: block; width: ${width}pt; height: ${height}pt" />`;
}
