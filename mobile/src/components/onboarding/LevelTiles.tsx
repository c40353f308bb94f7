import { LEVELS, type Level } from '@cma/core/api/fields.ts';
import { useTranslation } from 'react-i18next';
import { Tiles } from '../ui/Tiles.tsx';

export function LevelTiles(props: { value: Level | undefined; onChange: (level: Level) => void; error?: string }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const choices = LEVELS.map((value) => ({
    value,
    title: t(`common:level.${value}`),
    detail: t(`profile.levelDetail.${value}`),
  }));
  return <Tiles label={t('profile.level')} choices={choices} {...props} />;
}
