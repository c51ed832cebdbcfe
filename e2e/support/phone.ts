import type { Page } from '@playwright/test';
import type { PreviewSeed } from '../../dev/preview/previewSeed';
import { TEST_NOW } from '../../dev/sampleData/factories';
import type { RecordedShare } from '../../dev/standIns/documents';
import type { Switches } from '../../dev/standIns/switches';
import type { LocalDate } from '../../src/domain/localDate';
import type { StackParamList } from '../../src/navigation/routes';
import type { Session } from '../../src/services/accounts/AccountsApi';
import type { SqlResult, SqlValue } from '../../src/services/database';

export interface LaunchOptions extends PreviewSeed {
  switches?: Partial<Switches>;
  /** Set to false for a launch that reaches no navigator. */
  waitsForLaunch?: boolean;
}

/** Drives the preview in `page` through `window.salejot`. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens the app, signed out if `session` is null. */
  async launch(session: Session | null, options: LaunchOptions) {
    const { switches, waitsForLaunch = true, ...seed } = options;
    await this.page.goto('/#manual-launch');
    await this.page.waitForFunction(() => 'salejot' in window);
    await this.setSwitches({ now: TEST_NOW, ...switches });
    if (session !== null) {
      await this.page.evaluate(
        input => window.salejot.seedPhone(input.session, input.seed),
        { session, seed },
      );
    }
    await this.page.evaluate(() => window.salejot.launchApp());
    if (waitsForLaunch) {
      await this.waitForLaunch();
    }
  }

  /** Reloads the page. The journal, the session and the switches persist. */
  async relaunch() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  setSwitches(changes: Partial<Switches>): Promise<void> {
    return this.page.evaluate(
      input => window.salejot.setSwitches(input),
      changes,
    );
  }

  navigate<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
  ): Promise<void> {
    return this.page.evaluate(
      input => window.salejot.navigate(input.name, input.params),
      { name, params },
    );
  }

  /** Runs `sql` on the open journal. A write shows after `relaunch`. */
  executeSql(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<SqlResult['rows']> {
    return this.page.evaluate(
      input => window.salejot.executeSql(input.sql, input.parameters),
      { sql, parameters },
    );
  }

  /** Waits for a shared file. Index 0 is the first since the page loaded. */
  async waitForSharedFile(index = 0): Promise<RecordedShare> {
    const handle = await this.page.waitForFunction(
      input => window.salejot.services.sharing.sharedFiles[input],
      index,
    );
    return (await handle.jsonValue())!;
  }

  /** Confirms `date` in the open date picker. */
  async pickDate(date: LocalDate) {
    await this.page.getByLabel('Picked date').fill(date);
    await this.page.getByRole('button', { name: 'Use this date' }).click();
  }

  private async waitForLaunch() {
    await this.page.waitForFunction(() => window.salejot?.isLaunched());
  }
}
