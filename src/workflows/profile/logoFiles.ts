import { findLogoSize, getLogo } from '../../db/profile/logos';
import type { JournalScope } from '../journal';

export interface LogoImage {
  uri: string;
  width: number;
  height: number;
}

/**
 * Returns the logo's file, and writes it from the database if it is missing.
 * Returns null for a replaced logo, which a screen requests until it refreshes.
 */
export async function getLogoImage(
  scope: JournalScope,
  logoId: string,
): Promise<LogoImage | null> {
  const size = await findLogoSize(scope.database, logoId);
  if (size === undefined) {
    return null;
  }
  const { files } = scope.services;
  const filePath = getLogoPath(scope, logoId);
  if (!(await files.hasFile(filePath))) {
    const { pngBase64 } = await getLogo(scope.database, logoId);
    await files.createDirectory(getLogoDirectory(scope));
    await files.writeFile(filePath, pngBase64, 'base64');
  }
  return { ...size, uri: await files.getFileUri(filePath) };
}

/** Never rejects: the rows are gone, so a leftover file is only reported. */
export async function deleteLogoFiles(
  scope: JournalScope,
  logoIds: readonly string[],
): Promise<void> {
  const { files, crashReporter } = scope.services;
  await Promise.all(
    logoIds.map(logoId => files.deletePath(getLogoPath(scope, logoId))),
  ).catch(crashReporter.reportError);
}

function getLogoDirectory({ fileDirectory }: JournalScope): string {
  return `${fileDirectory}/logos`;
}

function getLogoPath(scope: JournalScope, logoId: string): string {
  // The id may come from a backup file, so it must not act as a path.
  return `${getLogoDirectory(scope)}/${encodeURIComponent(logoId)}.png`;
}
