import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ManeuverIcon } from '@/components/recording/ManeuverIcon';
import { Text, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatter } from '@/hooks/common/useFormatter';
import {
  describeDirection,
  describeManeuverRoad,
} from '@/i18n/describeGuidance';
import { formatRoadName } from '@/i18n/describeHotspot';
import type { RouteView } from '@/services/guidance/guidanceView';
import { BANNER_COLORS, RADIUS, SHADOWS, SPACING } from '@/theme';
import { isLeftHandTraffic } from '@/utils/isLeftHandTraffic';

const ICON_SIZE = 60;
/** The banner shows "Now" instead of a distance that is below `NOW_DISTANCE_M`. */
const NOW_DISTANCE_M = 15;

interface Props {
  navigation: RouteView;
  /** `onHeightChange` is called with the height of the full-width part, which excludes the footer. */
  onHeightChange: (height: number) => void;
}

export function GuidanceBanner(props: Props): ReactElement {
  return props.navigation.status === 'onRoute' ? (
    <TurnBanner {...props} />
  ) : (
    <StatusBanner {...props} />
  );
}

function TurnBanner({ navigation, onHeightChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { route, targetIndex, maneuver, maneuverDistanceM, follower } =
    navigation;
  const target = route.targets[targetIndex];
  const iconProps = {
    color: BANNER_COLORS.text,
    isLeftHandTraffic: isLeftHandTraffic(target),
  };
  const title =
    maneuverDistanceM < NOW_DISTANCE_M
      ? t('guidance.banner.now')
      : formatDistance(maneuverDistanceM);
  return (
    <BannerLayout
      onHeightChange={onHeightChange}
      tone='turn'
      icon={
        <ManeuverIcon type={maneuver.type} size={ICON_SIZE} {...iconProps} />
      }
      title={title}
      isFigure
      subtitle={describeManeuverRoad(maneuver, target)}
      accessibilityLabel={`${title}. ${maneuver.instruction}`}
      footer={
        follower && (
          <View
            accessible
            role='img'
            aria-label={`${t('guidance.banner.then')} ${follower.instruction}`}
            style={styles.follower}
          >
            <FooterText text={t('guidance.banner.then')} isFixed />
            <ManeuverIcon type={follower.type} size={20} {...iconProps} />
            <FooterText
              text={formatRoadName(describeManeuverRoad(follower, target))}
            />
          </View>
        )
      }
    />
  );
}

function StatusBanner({ navigation, onHeightChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { route, status, targetIndex, rerouteFailure, rejoinVector } =
    navigation;
  const titleKey =
    status === 'offRoute' && !rerouteFailure ? 'rerouting' : status;
  const title = t(
    `guidance.banner.${titleKey === 'onRoute' || titleKey === 'finished' ? 'arrived' : titleKey}`,
  );
  useAnnouncement(title);

  if (titleKey === 'rerouting') {
    return (
      <BannerLayout
        onHeightChange={onHeightChange}
        tone='detour'
        icon={
          <ActivityIndicator
            aria-hidden
            size='large'
            color={BANNER_COLORS.text}
          />
        }
        title={title}
        subtitle={t(
          `guidance.banner.${route.plan.preference === 'safer' ? 'reroutingSafer' : 'reroutingFastest'}`,
        )}
      />
    );
  }
  if (rejoinVector) {
    return (
      <BannerLayout
        onHeightChange={onHeightChange}
        tone={rerouteFailure ? 'detour' : 'turn'}
        icon={<BannerIcon name='arrow-up' rotationDeg={rejoinVector.turnDeg} />}
        title={title}
        subtitle={t('guidance.banner.rejoinVector', {
          distance: formatDistance(rejoinVector.distanceM),
          direction: rejoinVector.hasHeading
            ? describeDirection(rejoinVector.turnDeg)
            : t('guidance.banner.away'),
        })}
        footer={
          rerouteFailure && (
            <FooterText text={t(`guidance.banner.${rerouteFailure}`)} />
          )
        }
      />
    );
  }
  const isAtStop = status === 'atStop';
  const { departure } = route.targets[targetIndex];
  return (
    <BannerLayout
      onHeightChange={onHeightChange}
      tone='arrival'
      icon={<BannerIcon name={isAtStop ? 'flag' : 'checkmark-circle'} />}
      title={title}
      subtitle={route.targets[targetIndex - Number(isAtStop)].label}
      footer={
        isAtStop && departure && <FooterText text={departure.instruction} />
      }
    />
  );
}

interface LayoutProps extends Pick<Props, 'onHeightChange'> {
  tone: 'turn' | 'detour' | 'arrival';
  icon: ReactNode;
  title: string;
  isFigure?: boolean;
  subtitle: string | null;
  accessibilityLabel?: string;
  footer?: ReactNode;
}

function BannerLayout({
  tone,
  icon,
  title,
  isFigure = false,
  subtitle,
  accessibilityLabel,
  footer,
  onHeightChange,
}: LayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { fill, footerFill } = BANNER_COLORS[tone];
  return (
    <View testID='guidance-banner'>
      <StatusBar style='light' />
      <View
        accessible
        role='group'
        aria-label={accessibilityLabel}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[
          styles.banner,
          { backgroundColor: fill, paddingTop: insets.top + SPACING.xs },
        ]}
      >
        <View style={styles.icon}>{icon}</View>
        <View style={styles.texts}>
          <Text
            variant={isFigure ? 'figure' : 'display'}
            maxScale={1.1}
            isTabular={isFigure}
            style={styles.text}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant={isFigure ? 'title' : 'heading'}
              maxScale={1.3}
              numberOfLines={2}
              style={styles.text}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: footerFill }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

function BannerIcon({
  name,
  rotationDeg = 0,
}: {
  name: IconName;
  rotationDeg?: number;
}): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={52}
      color={BANNER_COLORS.text}
      style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}
    />
  );
}

function FooterText({
  text,
  isFixed = false,
}: {
  text: string;
  isFixed?: boolean;
}): ReactElement {
  return (
    <Text
      variant='bodyStrong'
      maxScale={1.3}
      numberOfLines={2}
      style={[styles.text, isFixed && styles.fixed]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: 20,
    paddingBottom: SPACING.lg,
    borderBottomRightRadius: RADIUS.sheet,
    ...SHADOWS.floating,
  },
  icon: {
    width: ICON_SIZE,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  text: { color: BANNER_COLORS.text },
  fixed: { flexShrink: 0 },
  footer: {
    alignSelf: 'flex-start',
    maxWidth: '80%',
    paddingLeft: 20,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomRightRadius: RADIUS.card,
  },
  follower: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
