import type { Locale } from '../../domain/locale';
import { createMoneyFormatter } from '../../domain/moneyFormat';
import type { Statement } from '../../domain/statement/statement';
import { scaleProgress, type Task } from '../../domain/task';
import { i18n } from '../../i18n/i18n';
import { createBusinessViewModel } from '../businessViewModel';
import { createBusinessHeader, createRunningHeader } from '../headers';
import { html } from '../html';
import { getContentSize } from '../pageLayout';
import { type Block, createSpacer } from '../pagination';
import { renderDocument } from '../renderDocument';
import { FONTS } from '../textMetrics';
import { createEntryRows } from './entryTable';
import type { StatementLayout } from './statementLayout';
import { createTopGroupTables } from './topGroupTables';
import { createTotalBoxes, TOTAL_BOX_STYLES } from './totalBoxes';

const SECTION_SPACER = createSpacer(20);
/** The progress at which every row exists and the pages remain. */
const ROWS_END_FRACTION = 0.7;

export function* renderStatementHtml(
  statement: Statement,
  locale: Locale,
): Task<string> {
  const { range, preparedOn, profile, totals, topGroups } = statement;
  const { pageSize, languageTag } = locale;
  const contentWidth = getContentSize(pageSize).width;
  const formatMoney = createMoneyFormatter(languageTag, profile.currency);
  const layout: StatementLayout = { locale, formatMoney, contentWidth };

  const rows = yield* scaleProgress(
    createEntryRows(statement, layout),
    0,
    ROWS_END_FRACTION,
  );
  const details =
    rows.length === 0
      ? [createEmptyNotice()]
      : [createTopGroupTables(topGroups, layout), SECTION_SPACER, ...rows];
  const reference = i18n.t('statement.document.reference', {
    range: locale.formatRange(range),
  });
  const disclaimer = i18n.t('statement.document.disclaimer', {
    date: locale.formatDate(preparedOn, 'monthDayYear'),
  });
  const rendering = renderDocument({
    title: reference,
    pageSize,
    styles: TOTAL_BOX_STYLES,
    blocks: [
      createHeader(statement, layout),
      createTotalBoxes(totals, layout),
      SECTION_SPACER,
      ...details,
    ],
    runningHeader: createRunningHeader(profile.name, reference, contentWidth),
    footer: html`${disclaimer}`,
  });
  return yield* scaleProgress(rendering, ROWS_END_FRACTION, 1);
}

function createHeader(
  { range, profile, logo, totals: { entryCount } }: Statement,
  { locale, contentWidth }: StatementLayout,
): Block {
  const entryCountLine = i18n.t('statement.document.entryCount', {
    count: entryCount,
    countText: locale.formatCount(entryCount),
    currency: profile.currency,
  });
  const header = {
    business: createBusinessViewModel(profile, logo),
    title: i18n.t('statement.document.title'),
    subtitleLines: [locale.formatRange(range), entryCountLine],
  };
  return createBusinessHeader(header, contentWidth);
}

function createEmptyNotice(): Block {
  const notice = i18n.t('statement.document.noEntries');
  return {
    content: html`<p class="muted">${notice}</p>`,
    height: FONTS.body.lineHeight,
  };
}
