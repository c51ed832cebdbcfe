import { getLogo, hasLogo } from '../../db/profile/logos';
import type { JournalScope } from '../journal';

/**
 * Returns the URI of the logo's file, which it first writes if it is missing.
 * Returns null for a replaced logo, which a screen requests until it refreshes.
 */
export async function getLogoFileUri(
  scope: JournalScope,
  logoId: string,
): Promise<string | null> {
  if (!(await hasLogo(scope.database, logoId))) {
    return null;
  }
  const { files } = scope.services;
  const filePath = getLogoPath(scope, logoId);
  if (!(await files.hasFile(filePath))) {
    const { pngBase64 } = await getLogo(scope.database, logoId);
    await files.createDirectory(getLogoDirectory(scope));
    await files.writeFile(filePath, pngBase64, 'base64');
  }
  return files.getFileUri(filePath);
}

/** Never rejects: the rows are already deleted, so a failure is reported. */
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
