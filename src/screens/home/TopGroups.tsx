import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { RowGroup } from '../../components/list/RowGroup';
import type { EntryType } from '../../domain/entry';
import type { CurrentOverview } from '../../domain/figures/overview';
import { getTypeTotal } from '../../domain/totals';
import { Section } from './Section';
import { TitleGroupRow } from './TitleGroupRow';

interface TopGroupsProps {
  type: EntryType;
  overview: CurrentOverview;
}

/** Top sources or Top costs. */
export function TopGroups({
  type,
  overview: { figures, range },
}: TopGroupsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = figures.topGroups[type];
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(`home.groups.${type}.topTitle`)}
      action={
        <Chip
          label={t('home.groups.seeAll')}
          accessibilityLabel={t(`home.groups.${type}.seeAllLabel`)}
          onPress={() => navigation.navigate('TitleGroups', { type })}
        />
      }>
      <RowGroup>
        {groups.map(group => (
          <TitleGroupRow
            key={group.titleKey}
            group={group}
            typeTotalMinor={getTypeTotal(figures, type)}
            range={range}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
