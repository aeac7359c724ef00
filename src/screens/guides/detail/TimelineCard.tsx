import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GuideEvent} from '../../../../domain/api/guides';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {layout} from '../../../styles/layout';
import {colors, radii, spacing, tones} from '../../../styles/theme';
import {STATUS_TONES, StatusBadge} from '../StatusBadge';

export const TimelineCard = ({events}: {events: GuideEvent[]}) => {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormat();
  return (
    <Card title={t('guideDetail.timeline')}>
      <View>
        {events.map((event, index) => {
          const isLast = index === events.length - 1;
          return (
            <View key={index} accessible style={styles.event}>
              <View style={styles.axis}>
                <View
                  style={[
                    styles.marker,
                    {
                      backgroundColor:
                        tones[STATUS_TONES[event.status]].foreground,
                    },
                  ]}
                />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[layout.fill, !isLast && styles.spaced]}>
                <View style={[layout.wrappingRow, styles.heading]}>
                  <AppText variant="label" style={layout.shrink}>
                    {joinDetails(
                      t(`guideDetail.events.${event.type}`),
                      event.amount && formatMoney(event.amount),
                    )}
                  </AppText>
                  {event.status !== events[index - 1]?.status && (
                    <StatusBadge status={event.status} />
                  )}
                </View>
                {event.reason !== null && <AppText>{event.reason}</AppText>}
                <AppText variant="caption">
                  {joinDetails(
                    event.authorName,
                    formatDateTime(event.createdAt),
                  )}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  event: {flexDirection: 'row', gap: spacing.md},
  heading: {justifyContent: 'space-between', rowGap: 2},
  axis: {alignItems: 'center', gap: spacing.xs, paddingTop: 5},
  marker: {width: 10, height: 10, borderRadius: radii.pill},
  connector: {flex: 1, width: 2, backgroundColor: colors.divider},
  spaced: {paddingBottom: spacing.lg},
});
