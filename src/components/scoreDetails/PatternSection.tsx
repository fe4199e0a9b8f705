import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hotspot, PatternKind } from '@scoring';

import { ListCard, ListRow, Section, type IconName } from '@/components/ui';
import { describePattern } from '@/i18n/describeHotspot';
import type { Tone } from '@/theme';

export function PatternSection({
  hotspot,
}: {
  hotspot: Hotspot;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!hotspot.patterns?.length) return null;
  const appearances: Record<PatternKind, { icon: IconName; tone: Tone }> = {
    pedestrian: { icon: 'walk', tone: 'high' },
    cyclist: { icon: 'bicycle', tone: 'high' },
    turnAcrossTraffic: {
      icon:
        hotspot.regionCode === 'GB' ? 'return-up-forward' : 'return-up-back',
      tone: 'moderate',
    },
    rearEnd: { icon: 'car', tone: 'moderate' },
  };
  return (
    <Section title={t('scoreDetails.hotspot.patterns.title')}>
      <ListCard>
        {hotspot.patterns.map((pattern) => {
          const { title, detail } = describePattern(hotspot, pattern);
          return (
            <ListRow
              key={pattern.kind}
              title={title}
              subtitle={detail}
              {...appearances[pattern.kind]}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
