import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionIllustration } from '@/components/permissions/PermissionIllustration';
import {
  Button,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  Text,
  type IconName,
} from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import {
  STEP_KINDS,
  type PermissionStep,
  type StepKind,
} from '@/hooks/recording/permissionSteps';
import { usePermissionSteps } from '@/hooks/recording/usePermissionSteps';
import { i18n } from '@/i18n';
import { SPACING, useTheme } from '@/theme';

const POINT_ICONS: Record<StepKind, [IconName, IconName]> = {
  foreground: ['phone-portrait', 'lock-closed'],
  background: ['moon', 'battery-half'],
  motion: ['leaf', 'lock-closed'],
};

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    step,
    canSkip,
    isLocked,
    isRequesting,
    requestPermission,
    skipStep,
    openSettings,
  } = usePermissionSteps();
  if (!step) return <Screen variant='headerless'>{null}</Screen>;

  const { kind, denial } = step;
  const footer = (
    <View style={[styles.footer, isLocked && styles.locked]}>
      {denial ? (
        <Button
          icon='settings'
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      ) : (
        <Button
          label={t('recording.permissions.continue')}
          isLoading={isRequesting}
          onPress={() => requestPermission(kind)}
        />
      )}
      {canSkip && (
        <Button
          variant='plain'
          label={t(
            `recording.permissions.${denial ? 'continueWithout' : 'skip'}`,
          )}
          onPress={() => skipStep(kind)}
        />
      )}
    </View>
  );
  return (
    <Screen key={kind} variant='headerless' footer={footer}>
      <View style={styles.progress}>
        <ProgressBar
          progress={(STEP_KINDS.indexOf(kind) + 1) / STEP_KINDS.length}
          segmentCount={STEP_KINDS.length}
          accessibilityLabel={describeStep(kind)}
        />
      </View>
      <StepExplanation {...step} />
    </Screen>
  );
}

function describeStep(kind: StepKind): string {
  return i18n.t('recording.permissions.step', {
    number: STEP_KINDS.indexOf(kind) + 1,
    total: STEP_KINDS.length,
  });
}

function StepExplanation({ kind, denial }: PermissionStep): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const [firstIcon, secondIcon] = POINT_ICONS[kind];
  const title = denial
    ? t(`recording.permissions.${denial}.deniedTitle`)
    : t(`recording.permissions.${kind}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.explanation}>
      {!hasLargeText && (
        <PermissionIllustration kind={kind} isDenied={denial !== null} />
      )}
      <View style={styles.texts}>
        <Text variant='overline' color='primary'>
          {describeStep(kind)}
        </Text>
        <Text role='heading' variant='display'>
          {title}
        </Text>
        <Text color='secondary'>
          {denial
            ? t(`recording.permissions.${denial}.deniedMessage`)
            : t(`recording.permissions.${kind}.message`)}
        </Text>
      </View>
      {!denial && (
        <ListCard>
          <ListRow
            icon={firstIcon}
            title={t(`recording.permissions.${kind}.firstPoint`)}
          />
          <ListRow
            icon={secondIcon}
            title={t(`recording.permissions.${kind}.secondPoint`)}
          />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.sm },
  explanation: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  footer: { gap: SPACING.sm },
  locked: { pointerEvents: 'none' },
  texts: { gap: SPACING.sm },
});
