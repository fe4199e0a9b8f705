import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnscoredRoute } from '@scoring';

import { Button, Card, IconTile, Text, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useUnscoredExplanation } from '@/hooks/scoreDetails/useUnscoredExplanation';
import type { DriveQuestion } from '@/hooks/trips/useDriveQuestion';
import type { TripDetail } from '@/services/trips/Trip';
import { SPACING, useTheme, type Tone } from '@/theme';

interface Props {
  trip: TripDetail;
  isSyncing: boolean;
  onRetry: () => void;
  onUndoExclusion: () => void;
}

/** Renders the reason and the action for a `trip` whose `status` is not `scored`. */
export function TripNotice({
  trip,
  isSyncing,
  onRetry,
  onUndoExclusion,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeScore = trip.analysis?.routeScore;

  switch (trip.status) {
    case 'processing':
      return (
        <NoticeCard
          icon='cloud-download'
          tone='primary'
          title={t('trips.notice.processing.title')}
          message={t('trips.notice.processing.message')}
          action={{
            label: t('trips.notice.processing.action'),
            isLoading: isSyncing,
            onPress: onRetry,
          }}
        />
      );
    case 'excluded': {
      const isAutomatic = trip.suspicion === 'flightSpeed' && !trip.isReviewed;
      return (
        <NoticeCard
          icon={isAutomatic ? 'airplane' : 'person'}
          {...t(`trips.notice.${isAutomatic ? 'autoExcluded' : 'excluded'}`, {
            returnObjects: true,
          })}
          action={{ label: t('trips.exclude.undo'), onPress: onUndoExclusion }}
        />
      );
    }
    case 'failed':
      return (
        <NoticeCard
          icon='alert-circle'
          tone='high'
          title={t('trips.notice.failed.title')}
          message={t(
            `trips.notice.failed.${trip.distanceM > 0 ? 'message' : 'emptyMessage'}`,
          )}
          action={{
            label: t('trips.notice.failed.action'),
            onPress: () =>
              navigation.navigate(
                'Tabs',
                { screen: 'Settings' },
                { pop: true },
              ),
          }}
        />
      );
    default:
      return routeScore?.status === 'unscored' ? (
        <UnscoredNotice route={routeScore} polyline={trip.thumbnailPolyline} />
      ) : null;
  }
}

export function DriveQuestionNotice({
  question,
}: {
  question: DriveQuestion;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticeCard
      icon='help-circle'
      tone='primary'
      title={t('trips.question.title')}
      message={`${t(`trips.question.reasons.${question.reason}`)} ${t('trips.question.note')}`}
    >
      <View style={styles.answers}>
        <Button
          variant='tinted'
          label={t('trips.question.confirm')}
          onPress={() => question.answer(true)}
          style={styles.answer}
        />
        <Button
          variant='tinted'
          tone='neutral'
          label={t('trips.question.reject')}
          onPress={() => question.answer(false)}
          style={styles.answer}
        />
      </View>
    </NoticeCard>
  );
}

function UnscoredNotice({
  route,
  polyline,
}: {
  route: UnscoredRoute;
  polyline: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const explanation = useUnscoredExplanation(route, 'trip', polyline);
  const coverageAction = {
    label: t('trips.notice.seeCoverage'),
    onPress: () => navigation.navigate('Coverage'),
  };
  return (
    <NoticeCard
      icon='map'
      {...explanation}
      action={route.reason === 'outsideCoverage' ? coverageAction : undefined}
    />
  );
}

interface NoticeCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; isLoading?: boolean; onPress: () => void };
  children?: ReactNode;
}

function NoticeCard({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}: NoticeCardProps): ReactElement {
  const { hasLargeText } = useTheme();
  useAnnouncement(title);
  return (
    <Card>
      <View style={styles.content}>
        {!hasLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text variant='bodyStrong'>{title}</Text>
          <Text variant='caption' color='secondary'>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant='tinted' {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1 },
});
