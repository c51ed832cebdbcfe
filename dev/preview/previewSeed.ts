import type { Logo } from '../../src/domain/businessProfile';
import { toLocalDate } from '../../src/domain/localDate';
import {
  buildDemoJournal,
  buildLargeJournalEntries,
} from '../sampleData/demoJournal';
import type { JournalSeed } from '../sampleData/seedJournal';
import { drawImageBase64 } from './canvas';

type LogoSize = Pick<Logo, 'width' | 'height'>;

const DEMO_LOGO_SIZE = { width: 256, height: 256 };
const WHEAT_GLYPH = '\ue2cd';

export interface PreviewSeed extends JournalSeed {
  /** Starts from the bakery's year, with its receipts and logo. */
  hasDemoData?: boolean;
  /** Adds this many entries, spread over five years. */
  generatedEntryCount?: number;
  /** Draws a logo of this size. */
  logoSize?: LogoSize;
}

export function expandSeed(seed: PreviewSeed, now: Date): JournalSeed {
  const { hasDemoData, generatedEntryCount = 0 } = seed;
  const today = toLocalDate(now);
  const demo = hasDemoData ? buildDemoJournal(today) : {};
  const logoSize = seed.logoSize ?? (hasDemoData ? DEMO_LOGO_SIZE : null);

  return {
    isPro: seed.isPro,
    lastBackupDate: seed.lastBackupDate ?? demo.lastBackupDate,
    logo: logoSize ? drawLogo(logoSize) : seed.logo,
    profile:
      seed.profile === null ? null : { ...demo.profile, ...seed.profile },
    entries: [
      ...buildLargeJournalEntries(today, generatedEntryCount),
      ...(demo.entries ?? []),
      ...(seed.entries ?? []),
    ],
    receipts: [...(demo.receipts ?? []), ...(seed.receipts ?? [])],
  };
}

function drawLogo({ width, height }: LogoSize): Logo {
  const pngBase64 = drawImageBase64({ width, height }, 'png', context => {
    const shortSideLength = Math.min(width, height);
    context.fillStyle = '#FDEFCB';
    context.roundRect(0, 0, width, height, shortSideLength / 4);
    context.fill();
    context.fillStyle = '#6E4A00';
    context.font = `${shortSideLength / 2}px FontAwesome6Free-Solid`;
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.fillText(WHEAT_GLYPH, width / 2, height / 2);
  });
  return { id: crypto.randomUUID(), width, height, pngBase64 };
}
